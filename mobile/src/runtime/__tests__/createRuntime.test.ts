import { saveStoredSession } from '../../auth/sessionStorage';
import { loadChildModeStore } from '../../kiosk/childMode';
import { buildParent } from '../../testing/builders';
import { createMemoryStore, createTestServices } from '../../testing/testServices';
import { createRuntime } from '../createRuntime';

it('starts signed out after a reinstall that kept only the secure store', async () => {
  const services = await createTestServices();
  await saveStoredSession(services, { parent: buildParent(), token: 'token' });

  const { session } = await createRuntime({ ...services, settingsStore: createMemoryStore() });

  expect(session.store.getState()).toMatchObject({ parent: null, token: null });
});

it('ends a child mode that has outlived its session', async () => {
  const services = await createTestServices();
  await (await loadChildModeStore(services.settingsStore)).saveState({ type: 'kiosk' });

  const { childMode } = await createRuntime(services);

  expect(childMode.getState()).toBeNull();
});

describe('an exported file', () => {
  async function startSignedIn() {
    const services = await createTestServices();
    await saveStoredSession(services, { parent: buildParent({ familyId: 'family-id' }), token: 'token' });
    const { session } = await createRuntime(services);
    return { session, deleteSharedFiles: services.deleteSharedFiles };
  }

  it('is deleted at sign-out', async () => {
    const { session, deleteSharedFiles } = await startSignedIn();

    await session.endSession();

    expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('is deleted with the family', async () => {
    const { session, deleteSharedFiles } = await startSignedIn();

    await session.removeFamily('familyDeleted');

    expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('is kept when the token is renewed', async () => {
    const { session, deleteSharedFiles } = await startSignedIn();

    await session.renewToken('token', 'renewed-token');

    expect(deleteSharedFiles).not.toHaveBeenCalled();
  });
});
