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
