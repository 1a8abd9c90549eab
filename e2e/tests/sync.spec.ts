import { expect, type Page } from '@playwright/test';
import { buildCoparent, buildOwner, type FamilySeed } from '../../dev/seeds/familySeed';
import { COPARENT_EMAIL, OWNER_EMAIL, SEED_PASSWORD } from '../../dev/seeds/logins';
import { buildChild, buildTask } from '../../mobile/src/testing/builders';
import { expectBalance, getTile, handToChild } from '../support/childHome';
import { pressButton } from '../support/controls';
import { completeTaskForChild, expectCardBalance, getChildCard } from '../support/dashboard';
import { goOffline, goOnline, signIn } from '../support/device';
import { test } from '../support/fixtures';
import { expireSessions } from '../support/sessions';

const COPARENT = { email: COPARENT_EMAIL, password: SEED_PASSWORD };
const OFFLINE_TEXT = 'Offline — changes saved';

const maya = buildChild();
const seed: Partial<FamilySeed> = {
  members: [buildOwner(), buildCoparent()],
  children: [maya],
  tasks: [
    buildTask({ childIds: [maya.id], title: 'Reading time', value: 5 }),
    buildTask({ childIds: [maya.id], title: 'Make your bed', value: 2 }),
    buildTask({ childIds: [maya.id], title: 'Feed the dog', value: 3 }),
  ],
};

/** The screens below the current one stay mounted, and may hold the same text. */
function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test("two tasks completed in airplane mode reach a second parent's device within 30 seconds", async ({
  openApp,
  openDevice,
}) => {
  const phone = await openApp(seed);
  const secondPhone = await openDevice();
  await signIn(secondPhone, COPARENT);
  await getChildCard(secondPhone, 'Maya').click();
  await expectCardBalance(phone, 'Maya', '0 stars');

  await goOffline(phone);
  await completeTaskForChild(phone, 'Maya', 'Reading time');
  await completeTaskForChild(phone, 'Maya', 'Make your bed');
  await expectCardBalance(phone, 'Maya', '7 stars');
  await expect(getVisibleText(phone, OFFLINE_TEXT)).toBeVisible();
  await expect(getVisibleText(phone, '2 to sync')).toBeVisible();
  await goOnline(phone);

  const historyRows = secondPhone.getByRole('button', { name: /^(Reading time|Make your bed)/ });
  await expect(historyRows).toHaveCount(2, { timeout: 30_000 });
  await expect(getVisibleText(phone, OFFLINE_TEXT)).toBeHidden();
});

test('the banner shows while the server is unreachable, and goes when it returns', async ({
  openApp,
  server,
}) => {
  const page = await openApp(seed);
  await expectCardBalance(page, 'Maya', '0 stars');

  await server.kill();
  await expect(getVisibleText(page, OFFLINE_TEXT)).toBeVisible();

  await server.restart();
  await expect(getVisibleText(page, OFFLINE_TEXT)).toBeHidden();
});

test('a child earns credits under the banner after a restart with the server unreachable', async ({
  openApp,
  server,
}) => {
  const page = await openApp(seed);
  await handToChild(page, 'Maya');
  await server.kill();
  await page.reload();

  await getTile(page, 'Reading time').click();

  await expectBalance(page, '5 stars');
  await expect(getVisibleText(page, OFFLINE_TEXT)).toBeVisible();
});

test('a daily task completed on two offline devices counts once, and history explains why', async ({
  openApp,
  openDevice,
}) => {
  const phone = await openApp(seed);
  const secondPhone = await openDevice();
  await signIn(secondPhone, COPARENT);
  for (const page of [phone, secondPhone]) {
    await expectCardBalance(page, 'Maya', '0 stars');
    await goOffline(page);
    await completeTaskForChild(page, 'Maya', 'Reading time');
  }

  await Promise.all([goOnline(phone), goOnline(secondPhone)]);

  for (const page of [phone, secondPhone]) {
    await getChildCard(page, 'Maya').click();
    await expect(getVisibleText(page, /another device/)).toBeVisible();
    await pressButton(page, 'Back');
    await expectCardBalance(page, 'Maya', '5 stars');
  }
});

test('three offline changes survive a restart and an expired session', async ({
  openApp,
  openDevice,
  server,
}) => {
  const phone = await openApp(seed);
  await expectCardBalance(phone, 'Maya', '0 stars');
  await server.kill();
  for (const title of ['Reading time', 'Make your bed', 'Feed the dog']) {
    await completeTaskForChild(phone, 'Maya', title);
  }

  await phone.reload();
  await expireSessions(server);
  await server.restart();
  await signIn(phone, { email: OWNER_EMAIL, password: SEED_PASSWORD });

  const secondPhone = await openDevice();
  await signIn(secondPhone, COPARENT);
  await expectCardBalance(secondPhone, 'Maya', '10 stars');
});
