import { render, screen } from '@testing-library/react-native';
import { DatePicker } from '../../src/native/DatePicker';

jest.mock('react-native-date-picker', () => 'NativeDatePicker');

test('the inline picker reports the chosen day', () => {
  const date = new Date(2026, 2, 8);
  const onChange = jest.fn();
  render(
    <DatePicker
      date={date}
      maximumDate={date}
      colorScheme="dark"
      onChange={onChange}
    />,
  );
  const { props } = screen.UNSAFE_getByType('NativeDatePicker');
  props.onDateChange(date);
  expect(props).toMatchObject({ mode: 'date', theme: 'dark' });
  expect(onChange).toHaveBeenCalledWith(date);
});
