import { expect } from '@playwright/test';
import { buildDemoFamily } from '../../dev/seeds/demo/demoFamily';
import { addDays } from '../../mobile/src/domain/calendar';
import { TODAY } from '../../mobile/src/testing/builders';
import { getTile } from '../support/childHome';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { getPickerHeading, startKiosk, unlockProfile } from '../support/kiosk';
import { VIEWPORTS } from '../support/viewports';

const MORNING_TASKS = {
  Leo: ['Get dressed', 'Feed Biscuit'],
  Maya: ['Make your bed'],
  Sam: ['Make your bed'],
};

test('three children complete their morning tasks on the kiosk with one tap each', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily({ dayCount: 7 }), {
    time: `${addDays(TODAY, 1)}T07:30:00Z`,
  });
  await startKiosk(page);

  for (const [childName, titles] of Object.entries(MORNING_TASKS)) {
    await unlockProfile(page, childName);
    for (const title of titles) {
      await getTile(page, title).click();
      await expect(getTile(page, title)).toContainText('done today');
    }
    await pressButton(page, 'Switch');
    await expect(getPickerHeading(page)).toBeVisible();
  }
});

test('each child sees an available task without scrolling on the smallest phone', async ({ openApp }) => {
  const page = await openApp(await buildDemoFamily({ dayCount: 7 }), { viewport: VIEWPORTS['320'] });
  await startKiosk(page);

  for (const childName of Object.keys(MORNING_TASKS)) {
    await unlockProfile(page, childName);
    await expect(page.getByRole('button', { name: /tap when done$/ }).first()).toBeInViewport({ ratio: 1 });
    await pressButton(page, 'Switch');
  }
});
