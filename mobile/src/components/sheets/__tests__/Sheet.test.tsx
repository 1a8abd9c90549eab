import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from '../../display/Text';
import { Sheet } from '../Sheet';

function renderSheet({ hasUnsavedChanges = false } = {}) {
  const onClose = jest.fn();
  render(
    <Sheet title="Give a bonus" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      <Text>Reason</Text>
    </Sheet>,
  );
  return { onClose };
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('Sheet', () => {
  it('closes from its Close button', async () => {
    const { onClose } = renderSheet();

    pressButton('Close');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('closes on Android Back', async () => {
    const { onClose } = renderSheet();

    fireEvent(screen.getByText('Reason'), 'requestClose');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('asks before it discards unsaved changes', () => {
    renderSheet({ hasUnsavedChanges: true });

    pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });

  it('shows its content again when the user keeps editing', () => {
    renderSheet({ hasUnsavedChanges: true });

    pressButton('Close');
    pressButton('Keep editing');

    expect(screen.getByText('Reason')).toBeVisible();
  });

  it('closes when the user discards the changes', async () => {
    const { onClose } = renderSheet({ hasUnsavedChanges: true });

    pressButton('Close');
    pressButton('Discard');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
});
