import { render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';

test('counts an emoji as one character', async () => {
  await render(<TextField label="Name" value="a🎂" characterLimit={30} />);

  expect(screen.getByText('2 / 30')).toBeVisible();
});

test('shows the error as an alert in place of the hint', async () => {
  await render(<TextField label="Name" value="" hint="Any name" error="Enter a name" />);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a name/);
  expect(screen.queryByText('Any name')).toBeNull();
});
