import { createRuntime } from '../../runtime/createRuntime';
import { buildParent } from '../../testing/builders';
import { createTestServices } from '../../testing/testServices';

it('keeps the reason for leaving a family when the account is refreshed', async () => {
  const { session } = await createRuntime(await createTestServices());
  const parent = buildParent({ familyId: 'family-id' });
  await session.startSession({ parent, token: 'token' });
  await session.removeFamily('familyLeft');

  await session.updateParent({ ...parent, familyId: null });

  expect(session.store.getState().exitReason).toBe('familyLeft');
});
