import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { fillFields, pressButton } from '../../../testing/userActions';

async function enterPin(birthYear: string): Promise<void> {
  await renderApp();
  await pressButton('Add child');
  await fillFields({ 'Birth year': birthYear, PIN: '1580' });
}

it("shows the pictures of a pre-reader's PIN", async () => {
  await enterPin('2023');

  expect(screen.getByRole('img', { name: 'PIN in pictures: Apple, Flower, Boat, House' })).toBeOnTheScreen();
});

it("keeps an older child's PIN hidden", async () => {
  await enterPin('2017');

  expect(screen.queryByRole('img', { name: /^PIN in pictures/ })).not.toBeOnTheScreen();
});
