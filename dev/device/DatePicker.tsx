import { format, getDaysInMonth, min, set } from 'date-fns';
import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../src/device/views';
import { Wheel } from './Wheel';

const FIRST_YEAR = 2000;
const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  format(new Date(FIRST_YEAR, monthIndex), 'MMMM'),
);

function createNumberLabels(first: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(first + index));
}

/** Three wheels, as on iOS. A day past `maximumDate` returns to that day. */
export function DatePicker({
  date,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps): ReactElement {
  const changeDate = (values: Parameters<typeof set>[1]): void =>
    onChange(min([set(date, values), maximumDate]));
  const yearCount = maximumDate.getFullYear() - FIRST_YEAR + 1;

  return (
    <div className={`date-picker ${colorScheme}`} data-testid="date-picker">
      <Wheel
        name="Month"
        labels={MONTH_NAMES}
        selectedIndex={date.getMonth()}
        onSelect={month => changeDate({ month })}
      />
      <Wheel
        name="Day"
        labels={createNumberLabels(1, getDaysInMonth(date))}
        selectedIndex={date.getDate() - 1}
        onSelect={index => changeDate({ date: index + 1 })}
      />
      <Wheel
        name="Year"
        labels={createNumberLabels(FIRST_YEAR, yearCount)}
        selectedIndex={date.getFullYear() - FIRST_YEAR}
        onSelect={index => changeDate({ year: FIRST_YEAR + index })}
      />
    </div>
  );
}
