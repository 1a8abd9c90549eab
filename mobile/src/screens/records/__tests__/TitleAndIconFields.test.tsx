import { render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { fillFields, pressButton, selectOption } from '../../../testing/userActions';
import { TitleAndIconFields } from '../TitleAndIconFields';

function TestForm({ title = '' }) {
  const form = useForm({ defaultValues: { title, icon: 'star' } });
  return (
    <FormProvider {...form}>
      <TitleAndIconFields placeholder="What needs doing?" />
    </FormProvider>
  );
}

async function searchPicker(query: string) {
  await pressButton(/^Change icon/);
  await fillFields({ 'Search icons': query });
}

it('suggests an icon from the title of a new record', async () => {
  render(<TestForm />);

  await fillFields({ Title: 'Make the beds' });

  expect(screen.getByRole('button', { name: 'Change icon: Bed' })).toBeOnTheScreen();
});

it('keeps the icon of an existing record when its title changes', async () => {
  render(<TestForm title="Be brilliant" />);

  await fillFields({ Title: 'Make the beds' });

  expect(screen.getByRole('button', { name: 'Change icon: Star' })).toBeOnTheScreen();
});

it('keeps a picked icon when the title changes', async () => {
  render(<TestForm />);
  await searchPicker(' Hoover ');
  await selectOption('Vacuum');

  await fillFields({ Title: 'Make the beds' });

  expect(screen.getByRole('button', { name: 'Change icon: Vacuum' })).toBeOnTheScreen();
});

it('says when no icon matches the search', async () => {
  render(<TestForm />);

  await searchPicker('zzz');

  expect(screen.getByRole('heading', { name: 'No icons found' })).toBeOnTheScreen();
});
