import { render, screen } from '@testing-library/react-native';
import { DatePicker } from '../../src/native/DatePicker';

jest.mock('react-native-date-picker', () => 'NativeDatePicker');

const DATE = new Date(2026, 2, 8);

function renderPicker(onChange = jest.fn()) {
  render(
    <DatePicker
      date={DATE}
      maximumDate={DATE}
      colorScheme="dark"
      onChange={onChange}
    />,
  );
  return screen.UNSAFE_getByType('NativeDatePicker').props;
}

test('the picker shows dates in the given colour scheme', () => {
  expect(renderPicker()).toMatchObject({ mode: 'date', theme: 'dark' });
});

test('the picker reports the chosen day', () => {
  const onChange = jest.fn();

  renderPicker(onChange).onDateChange(DATE);

  expect(onChange).toHaveBeenCalledWith(DATE);
});
