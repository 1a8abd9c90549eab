import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton } from '../../../testing/userActions';
import { Text } from '../../display/Text';
import { Sheet } from '../Sheet';

/** Renders a sheet and finishes its entry animation. */
function renderSheet({ hasUnsavedChanges = false } = {}) {
  const onClose = jest.fn();
  render(
    <Sheet title="Give a bonus" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      <Text>Reason</Text>
    </Sheet>,
  );
  act(() => jest.runAllTimers());
  return { onClose };
}

function swipeSheet(translationY: number): void {
  fireGestureHandler(getByGestureTestId('sheet-swipe'), [{ translationY: 0 }, { translationY }]);
}

describe('Sheet', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('closes from its Close button', async () => {
    const { onClose } = renderSheet();

    await pressButton('Close');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('closes on Android Back', async () => {
    const { onClose } = renderSheet();

    fireEvent(screen.getByText('Reason'), 'requestClose');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('closes after a long swipe', async () => {
    const { onClose } = renderSheet();

    swipeSheet(150);

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('still closes when a short swipe ends after Android Back', async () => {
    const { onClose } = renderSheet();

    fireEvent(screen.getByText('Reason'), 'requestClose');
    swipeSheet(20);

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  it('asks before it discards unsaved changes', async () => {
    renderSheet({ hasUnsavedChanges: true });

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });

  it('shows its content again when the user keeps editing', async () => {
    renderSheet({ hasUnsavedChanges: true });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByText('Reason')).toBeVisible();
  });

  it('closes when the user discards the changes', async () => {
    const { onClose } = renderSheet({ hasUnsavedChanges: true });

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
});
