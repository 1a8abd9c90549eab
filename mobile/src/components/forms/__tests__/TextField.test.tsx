import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextField } from '../TextField';

describe('TextField', () => {
  it('replaces the hint with the error', () => {
    render(<TextField label="Name" hint="A first name is enough" error="Enter a name" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
    expect(screen.queryByText('A first name is enough')).not.toBeOnTheScreen();
  });

  it('masks a secret', () => {
    render(<TextField isSecret label="Password" />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('reveals a secret on request', () => {
    render(<TextField isSecret label="Password" />);

    fireEvent.press(screen.getByRole('button', { name: 'Show characters' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
