import { screen } from '@testing-library/react-native';
import { countQueuedChanges } from '../../../database/changeQueue';
import { buildChild, buildFamily, buildParent, buildTask } from '../../../testing/builders';
import { buildProblem } from '../../../testing/mockApi';
import { renderApp } from '../../../testing/renderApp';
import { completeTaskForChild, signInAs } from '../../../testing/syncActions';
import { pressButton } from '../../../testing/userActions';

const otherFamily = buildFamily({ name: 'The Khans' });

/** The session ends with one change queued, and a parent of another family signs in. */
async function renderOtherFamilySignIn() {
  const maya = buildChild();
  const app = await renderApp({ children: [maya], tasks: [buildTask({ childIds: [maya.id] })] });
  app.api.handleRoute('POST /sync/push', () => buildProblem(401, 'unauthenticated'));
  await completeTaskForChild('Maya', 'Reading time');
  await signInAs(app.api, buildParent({ email: 'sam@example.com', familyId: otherFamily.id }));
  return app;
}

it('says how many changes of the other family are unsynced', async () => {
  await renderOtherFamilySignIn();

  expect(await screen.findByText(/This device holds 1 change that/)).toBeOnTheScreen();
});

it('keeps the changes on signing out', async () => {
  const { readDatabase } = await renderOtherFamilySignIn();

  await pressButton('Keep and sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await readDatabase(countQueuedChanges)).toBe(1);
});

it('discards nothing before the confirmation', async () => {
  const { readDatabase } = await renderOtherFamilySignIn();

  await pressButton('Discard and continue');

  await screen.findByRole('heading', { name: 'Discard 1 change?' });
  expect(await readDatabase(countQueuedChanges)).toBe(1);
});

it('opens the new family once the changes are discarded', async () => {
  const { api } = await renderOtherFamilySignIn();
  await pressButton('Discard and continue');
  api.sendRecords({ family: otherFamily });

  await pressButton('Discard');

  expect(await screen.findByText('Add your first child')).toBeOnTheScreen();
});
