import { act, fireEvent, renderHook, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useSnackbar, type SnackbarOptions } from '../SnackbarContext';
import { SnackbarOutlet } from '../SnackbarOutlet';
import { SnackbarProvider } from '../SnackbarProvider';

const MESSAGE = 'Maya earned 2 stars';

function renderSnackbar(options: Partial<SnackbarOptions> = {}, outletNames: string[] = []) {
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <SnackbarProvider>
        {children}
        {outletNames.map((name) => (
          <View key={name} testID={name}>
            <SnackbarOutlet />
          </View>
        ))}
      </SnackbarProvider>
    );
  }
  const { result } = renderHook(useSnackbar, { wrapper: Wrapper });
  act(() => result.current.showSnackbar({ message: MESSAGE, ...options }));
}

describe('SnackbarProvider', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('shows the message when no outlet is mounted', () => {
    renderSnackbar();

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('shows the message only in the last mounted outlet', () => {
    renderSnackbar({}, ['page', 'sheet']);

    expect(screen.getAllByText(MESSAGE)).toHaveLength(1);
    expect(within(screen.getByTestId('sheet')).getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('announces the message to screen readers', () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    renderSnackbar();

    expect(announce).toHaveBeenCalledWith(MESSAGE);
  });

  it('hides after five seconds', () => {
    renderSnackbar();

    act(() => jest.advanceTimersByTime(5_000));

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });

  it('stays longer when it has an action', () => {
    renderSnackbar({ action: { label: 'Undo', onPress: jest.fn() } });

    act(() => jest.advanceTimersByTime(5_000));

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('hides after a sideways swipe', async () => {
    renderSnackbar();

    await act(async () => {
      fireGestureHandler(getByGestureTestId('swipe-to-dismiss'), [
        { translationX: 0 },
        { translationX: 150 },
      ]);
      await jest.advanceTimersByTimeAsync(100);
    });

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });

  it('runs its action and hides', () => {
    const onPress = jest.fn();
    renderSnackbar({ action: { label: 'Undo', onPress } });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });
});
