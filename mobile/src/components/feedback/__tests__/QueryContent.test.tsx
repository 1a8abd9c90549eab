import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../../display/Text';
import { QueryContent, type QueryState } from '../QueryContent';

function renderQuery(overrides: Partial<QueryState<string>>) {
  const query = { data: undefined, isError: false, refetch: jest.fn(), ...overrides };
  render(<QueryContent query={query}>{(name) => <Text>{name}</Text>}</QueryContent>);
}

describe('QueryContent', () => {
  it('shows a skeleton while the query loads', () => {
    renderQuery({});

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('retries a failed query', () => {
    const refetch = jest.fn();
    renderQuery({ isError: true, refetch });

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps loaded data when a refetch fails', () => {
    renderQuery({ data: 'Maya', isError: true });

    expect(screen.getByText('Maya')).toBeOnTheScreen();
  });
});
