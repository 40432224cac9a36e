import { fireEvent, render, screen } from '@testing-library/react-native';

import { IconButton } from './IconButton';
import { SectionRow } from './SectionRow';

test('a row with a switch is one switch named by its title', async () => {
  const onSwitchChange = jest.fn();
  await render(<SectionRow title="Reminders" switchValue onSwitchChange={onSwitchChange} />);

  await fireEvent.press(screen.getByRole('switch', { name: 'Reminders', checked: true }));

  expect(onSwitchChange).toHaveBeenCalledWith(false);
});

test('tells screen readers its value, subtitle and lock', async () => {
  await render(<SectionRow title="Export" value="ZIP" subtitle="Never" isLocked onPress={jest.fn()} />);

  expect(screen.getByHintText('ZIP, Never, Needs Premium')).toBeVisible();
});

test('a trailing button does not press the row', async () => {
  const onPress = jest.fn();
  await render(
    <SectionRow
      title="Song"
      onPress={onPress}
      trailing={<IconButton icon="x" label="Remove" onPress={jest.fn()} />}
    />,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(onPress).not.toHaveBeenCalled();
});
