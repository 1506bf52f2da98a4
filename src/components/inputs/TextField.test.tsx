import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/render-component';
import { TextField } from './TextField';

it('counts characters in code points', () => {
  renderComponent(<TextField label="Note" value="Hi 😀" characterLimit={2000} />);

  expect(screen.getByText('4 / 2000')).toBeOnTheScreen();
});

it('reveals a password on request', () => {
  renderComponent(<TextField label="Password" value="" secureTextEntry />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
