import { fireEvent, render, screen } from '@testing-library/react-native';
import { Recovery } from './Recovery';
import { Text } from './Text';

test('a crash stays in its screen, which can be left or tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const leave = jest.fn();
  const read = jest.fn(() => {
    throw new Error('A bad row');
  });
  const Fragile = () => <Text>{read()}</Text>;
  render(
    <>
      <Text>The list</Text>
      <Recovery onLeave={leave}>
        <Fragile />
      </Recovery>
    </>,
  );
  expect(screen.getByText('This screen stopped')).toBeOnTheScreen();
  expect(screen.getByText('The list')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(leave).toHaveBeenCalledTimes(1);

  read.mockReturnValue('The detail');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('The detail')).toBeOnTheScreen();
});
