import { deleteAccount } from '@tallyberry/mobile/src/auth/account';
import { signIn, signUp } from '@tallyberry/mobile/src/auth/authentication';
import { joinFamily, leaveFamily, regenerateInviteCode } from '@tallyberry/mobile/src/auth/membership';
import { describeError } from '@tallyberry/mobile/src/queries/errors';
import { buildChild } from '@tallyberry/mobile/src/testing/builders';
import { setUpMemoryServer } from '../devices/fixtures';
import { readServerRecords } from '../devices/snapshots';
import type { Fault } from '../faults/faultServer';
import { buildHtmlResponse, PUSH_ROUTE } from '../faults/messages';
import { buildFamilySeed } from '../seeds/familySeed';
import { seedFamily } from '../seeds/seedFamily';

const { openNewInstallation, openFamily } = setUpMemoryServer();
const credentials = { email: 'new@tallyberry.test', password: 'a-long-password' };
const NO_RESPONSE = { status: null };

it('signs in when a sign-up is repeated after its response was lost', async () => {
  const { server, device } = await openNewInstallation();
  server.injectFault({ type: 'dropResponse' }, { requestCount: 1 });
  await expect(signUp(device.runtime, credentials)).rejects.toMatchObject(NO_RESPONSE);

  await signUp(device.runtime, credentials);

  expect(device.session.parent?.email).toBe(credentials.email);
});

it("refuses a sign-up with another parent's email", async () => {
  const { server, device } = await openNewInstallation();
  const { owner } = await seedFamily(server.apiUrl, buildFamilySeed());

  const attempt = signUp(device.runtime, { ...credentials, email: owner.email });

  await expect(attempt).rejects.toMatchObject({ code: 'email_taken' });
});

it('enters the family when joining is repeated after the response was lost', async () => {
  const { server, device } = await openNewInstallation();
  const { id, inviteCode } = await seedFamily(server.apiUrl, buildFamilySeed());
  await signUp(device.runtime, credentials);
  server.injectFault({ type: 'dropResponse' }, { requestCount: 1 });
  await expect(joinFamily(device.runtime, inviteCode)).rejects.toMatchObject(NO_RESPONSE);

  await joinFamily(device.runtime, inviteCode);

  expect(device.session.parent?.familyId).toBe(id);
});

it('holds the new invite code once its regeneration resolves', async () => {
  const { device, owner } = await openFamily();

  await regenerateInviteCode(device.runtime);

  expect((await device.readSnapshot()).family).toEqual((await readServerRecords(owner)).family);
});

it("does not take a captive portal's 200 as having left the family", async () => {
  const maya = buildChild();
  const { server, device } = await openFamily({ children: [maya] });
  server.injectFault({ type: 'refuse', response: buildHtmlResponse(200) });

  await expect(leaveFamily(device.runtime)).rejects.toMatchObject(NO_RESPONSE);

  expect((await device.readSnapshot()).children).toEqual([maya]);
});

it.each([
  ['leave the family', leaveFamily],
  ['delete the account', deleteAccount],
])('does not %s while a queued change cannot be pushed', async (_name, operation) => {
  const maya = buildChild();
  const { server, device, owner } = await openFamily({ children: [maya] });
  await device.giveBonus(maya.id);
  server.injectFault({ type: 'dropRequest' }, { route: PUSH_ROUTE });

  const attempt = operation(device.runtime, owner.password);

  await expect(attempt).rejects.toMatchObject(NO_RESPONSE);
});

it.each<[string, Fault]>([
  ['a closed connection', { type: 'dropRequest' }],
  ["a proxy's 502", { type: 'refuse', response: buildHtmlResponse(502) }],
  ["a captive portal's 200", { type: 'refuse', response: buildHtmlResponse(200) }],
])('reports an unreachable server when a sign-in meets %s', async (_name, fault) => {
  const { server, device } = await openNewInstallation();
  server.injectFault(fault);

  const actualMessage = await signIn(device.runtime, credentials).catch(describeError);

  expect(actualMessage).toBe("Can't reach server, try again");
});
