import { AppState, type AppStateStatus } from 'react-native';
import { buildParent } from '../../testing/builders';
import { createTestServices } from '../../testing/testServices';
import { createRuntime } from '../createRuntime';
import { startSyncing } from '../startSyncing';

async function startSignedInApp() {
  const services = await createTestServices();
  const runtime = await createRuntime(services);
  const loop = { isStarted: false, singleCycleCount: 0 };
  jest.spyOn(runtime.syncLoop, 'start').mockImplementation(() => (loop.isStarted = true));
  jest.spyOn(runtime.syncLoop, 'stop').mockImplementation(() => (loop.isStarted = false));
  jest.spyOn(runtime.syncLoop, 'syncOnce').mockImplementation(() => {
    loop.singleCycleCount += 1;
    return Promise.resolve(true);
  });
  const addEventListener = jest.spyOn(AppState, 'addEventListener');

  startSyncing(runtime, services.network);
  await runtime.session.startSession({ parent: buildParent({ familyId: 'family-id' }), token: 'token' });

  const setAppState = (state: AppStateStatus) => addEventListener.mock.lastCall?.[1](state);
  return { services, runtime, loop, setAppState };
}

it('starts the loop when a parent signs in', async () => {
  const { loop } = await startSignedInApp();

  expect(loop.isStarted).toBe(true);
});

it('stops the loop when the parent signs out', async () => {
  const { runtime, loop } = await startSignedInApp();

  await runtime.session.endSession();

  expect(loop.isStarted).toBe(false);
});

it('does not carry the offline state into the next session', async () => {
  const { services, runtime } = await startSignedInApp();
  services.network.setConnected(false);

  await runtime.session.endSession();

  expect(runtime.syncLoop.store.getState().connection).toBe('connecting');
});

it('stops the loop and syncs once more as the app leaves the foreground', async () => {
  const { loop, setAppState } = await startSignedInApp();

  setAppState('background');

  expect(loop).toEqual({ isStarted: false, singleCycleCount: 1 });
});

it('starts the loop again when the app returns to the foreground', async () => {
  const { loop, setAppState } = await startSignedInApp();
  setAppState('background');

  setAppState('active');

  expect(loop.isStarted).toBe(true);
});
