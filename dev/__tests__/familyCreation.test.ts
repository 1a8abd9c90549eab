import { randomUUID } from 'node:crypto';
import type { CreateFamilyRequest } from '@tallyberry/mobile/src/api/types';
import { signIn, signUp } from '@tallyberry/mobile/src/auth/authentication';
import { createFamily, joinFamily, refreshMembership } from '@tallyberry/mobile/src/auth/membership';
import { updateFamily } from '@tallyberry/mobile/src/commands/family';
import { setUpGoServer } from '../devices/fixtures';
import type { TestDevice } from '../devices/TestDevice';
import { PUSH_ROUTE } from '../faults/messages';

const { openNewInstallation, openFamily } = setUpGoServer();
const NO_RESPONSE = { status: null };

function buildRequest(name: string): CreateFamilyRequest {
  return {
    name,
    currencyName: 'stars',
    currencySingular: null,
    theme: 'berry',
    timeZone: 'UTC',
    parentPinHash: `${name} hash`,
    parentPinSalt: `${name} salt`,
  };
}

async function syncAndReadFamily(device: TestDevice) {
  await device.syncOnce();
  return (await device.readSnapshot()).family;
}

/** One parent without a family, signed in on two devices. Only `phone` meets faults. */
async function openAccount() {
  const credentials = { email: `${randomUUID()}@tallyberry.test`, password: 'a-long-password' };
  const { proxy, device: phone } = await openNewInstallation();
  const { device: tablet } = await openNewInstallation();
  await signUp(phone.runtime, credentials);
  await signIn(tablet.runtime, credentials);

  async function failCreation(name: string, type: 'dropRequest' | 'dropResponse', route = 'POST /families') {
    proxy.injectFault({ type }, { route, requestCount: 1 });
    await expect(createFamily(phone.runtime, buildRequest(name))).rejects.toMatchObject(NO_RESPONSE);
  }

  return { phone, tablet, failCreation };
}

describe('after the response to a creation was lost', () => {
  it("gives the family the retry's values", async () => {
    const { phone, failCreation } = await openAccount();
    await failCreation('First', 'dropResponse');

    await createFamily(phone.runtime, buildRequest('Second'));

    expect(await syncAndReadFamily(phone)).toMatchObject(buildRequest('Second'));
  });

  it('gives it the last values when the response to a retry is lost too', async () => {
    const { phone, failCreation } = await openAccount();
    await failCreation('First', 'dropResponse');
    await failCreation('Second', 'dropResponse', PUSH_ROUTE);

    await createFamily(phone.runtime, buildRequest('Third'));

    expect(await syncAndReadFamily(phone)).toMatchObject(buildRequest('Third'));
  });

  it('applies a retry that never arrived, after a restart', async () => {
    const { phone, failCreation } = await openAccount();
    await failCreation('First', 'dropResponse');
    await failCreation('Second', 'dropRequest');
    await phone.restart();

    await refreshMembership(phone.runtime);

    expect(await syncAndReadFamily(phone)).toMatchObject(buildRequest('Second'));
  });

  it('refuses to join another family instead of opening the created one', async () => {
    const { phone, failCreation } = await openAccount();
    const otherFamily = await syncAndReadFamily((await openFamily()).phone);
    await failCreation('First', 'dropResponse');

    const join = joinFamily(phone.runtime, String(otherFamily?.inviteCode));

    await expect(join).rejects.toMatchObject({ code: 'already_in_family' });
  });

  it('keeps an edit that another device has made since', async () => {
    const { phone, tablet, failCreation } = await openAccount();
    await failCreation('First', 'dropResponse');
    await refreshMembership(tablet.runtime);
    await tablet.syncOnce();
    tablet.services.clock.setTime(new Date().toISOString());
    await tablet.runCommand(updateFamily, { theme: 'ocean' });
    await tablet.syncOnce();

    await createFamily(phone.runtime, buildRequest('Second'));

    expect(await syncAndReadFamily(phone)).toMatchObject({ name: 'Second', theme: 'ocean' });
  });
});

describe('a retry', () => {
  it('does not change a family that the parent created on another device', async () => {
    const { phone, tablet, failCreation } = await openAccount();
    await failCreation('First', 'dropRequest');
    await createFamily(tablet.runtime, buildRequest('Tablet'));

    await createFamily(phone.runtime, buildRequest('Second'));

    expect(await syncAndReadFamily(phone)).toMatchObject(buildRequest('Tablet'));
  });

  it('does not change a family that the parent joined on another device', async () => {
    const { phone, tablet, failCreation } = await openAccount();
    const expected = await syncAndReadFamily((await openFamily()).phone);
    await failCreation('First', 'dropRequest');
    await joinFamily(tablet.runtime, String(expected?.inviteCode));

    await createFamily(phone.runtime, buildRequest('Second'));

    expect(await syncAndReadFamily(phone)).toEqual(expected);
  });
});
