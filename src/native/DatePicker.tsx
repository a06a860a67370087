import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../device/views';

export function DatePicker({
  date,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <NativeDatePicker
      mode="date"
      date={date}
      maximumDate={maximumDate}
      theme={colorScheme}
      onDateChange={onChange}
    />
  );
}
