import { expect } from '@playwright/test';
import { CHILD_PIN } from '../../mobile/src/testing/builders';
import { getCelebration, getTile } from '../support/childHome';
import { fillFields, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { enterParentPin } from '../support/kiosk';
import { openTab } from '../support/records';

test('takes an empty family to its first reward with the suggestions alone', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Add child');
  await fillFields(page, { Name: 'Leo', 'Birth year': '2020', PIN: CHILD_PIN });
  await pressButton(page, 'Save child');
  await pressButton(page, 'Add 5 tasks and 4 rewards');

  await pressButton(page, /^Let Leo have a go/);
  await getTile(page, 'Reading time').click();
  await expect(getCelebration(page)).toBeVisible();
  await expect(getCelebration(page)).toBeHidden();
  await openTab(page, 'Store');
  await getTile(page, 'Extra bedtime story').click();
  await pressButton(page, 'Yes, get it!');
  await pressButton(page, 'Parents');
  await enterParentPin(page);

  await expect(page.getByText('1 reward to give')).toBeVisible();
});
