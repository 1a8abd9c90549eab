import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { NumberStepper } from '../NumberStepper';

function StatefulStepper({ initialText }: { initialText: string }) {
  const [text, setText] = useState(initialText);
  return <NumberStepper label="Worth" min={1} max={20} value={text} onChangeText={setText} />;
}

describe('NumberStepper', () => {
  it.each([
    { behaviour: 'steps up from padded text', initialText: ' 12 ', button: 'Increase Worth', expected: '13' },
    { behaviour: 'steps down', initialText: '12', button: 'Decrease Worth', expected: '11' },
    {
      behaviour: 'steps from empty text to the minimum',
      initialText: '',
      button: 'Increase Worth',
      expected: '1',
    },
    {
      behaviour: 'steps from above the range to the maximum',
      initialText: '99',
      button: 'Decrease Worth',
      expected: '20',
    },
  ])('$behaviour', ({ initialText, button, expected }) => {
    render(<StatefulStepper initialText={initialText} />);

    fireEvent.press(screen.getByRole('button', { name: button }));

    expect(screen.getByLabelText('Worth')).toHaveDisplayValue(expected);
  });

  it('keeps typed text that is out of range', () => {
    render(<StatefulStepper initialText="5" />);

    fireEvent.changeText(screen.getByLabelText('Worth'), '500');

    expect(screen.getByLabelText('Worth')).toHaveDisplayValue('500');
  });

  it('disables the decrease button at the minimum', () => {
    render(<StatefulStepper initialText="1" />);

    expect(screen.getByRole('button', { name: 'Decrease Worth' })).toBeDisabled();
  });
});
