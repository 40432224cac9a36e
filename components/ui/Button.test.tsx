import { fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/hooks/useServices';

import { Button } from './Button';

test('plays the tap haptic when pressed', async () => {
  const haptics = { play: jest.fn() };
  await render(
    <ServicesContext value={{ haptics }}>
      <Button label="Save" onPress={jest.fn()} />
    </ServicesContext>,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(haptics.play).toHaveBeenCalledWith('tap');
});

test('ignores presses while loading', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" isLoading onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});
