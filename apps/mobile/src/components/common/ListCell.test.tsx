import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

test('gives a late layout event to the current handler, and to none after the unmount', () => {
  const [previousHandler, currentHandler] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" onLayout={previousHandler} />);
  const { onLayout } = screen.getByTestId('cell').props;

  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);
  onLayout('whileMounted');
  screen.unmount();
  onLayout('afterUnmount');

  expect(previousHandler).not.toHaveBeenCalled();
  expect(currentHandler.mock.calls).toEqual([['whileMounted']]);
});
