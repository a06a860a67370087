import { endOfDay, subDays } from 'date-fns';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/FieldMessage';
import { Sheet, type SheetHandle } from '../../../components/Sheet';
import { useDevice } from '../../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { applyCustomRange } from '../../../store/preferences';
import { useTheme } from '../../../styles/useTheme';
import {
  parseDay,
  toDayString,
  validateDayRange,
  type DayRange,
} from '../../../utils/timeFilter';
import { DayField } from './DayField';

export function DateRangeSheet({
  onClosed,
}: {
  onClosed(): void;
}): ReactElement {
  const { DatePicker } = useDevice();
  const { tw, colorScheme } = useTheme();
  const dispatch = useAppDispatch();
  const { customRange } = useAppSelector(state => state.preferences.timeFilter);
  const sheetRef = useRef<SheetHandle>(null);
  const [today] = useState(() => endOfDay(new Date()));
  const [activeField, setActiveField] = useState<keyof DayRange>('fromDay');
  const [range, setRange] = useState<DayRange>(
    customRange ?? {
      fromDay: toDayString(subDays(today, 6)),
      toDay: toDayString(today),
    },
  );
  const errorMessage = validateDayRange(range, today);

  function applyRange(): void {
    dispatch(applyCustomRange(range));
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} label="Choose dates" height={430} onClosed={onClosed}>
      <ScrollView bounces={false} contentContainerStyle={tw`grow gap-2 px-4`}>
        <AppText role="heading" variant="heading" style={tw`px-1 pb-1`}>
          Choose dates
        </AppText>
        <View role="tablist" style={tw`flex-row gap-2.5`}>
          <DayField
            label="From"
            day={range.fromDay}
            isActive={activeField === 'fromDay'}
            isInvalid={errorMessage !== null}
            onPress={() => setActiveField('fromDay')}
          />
          <DayField
            label="To"
            day={range.toDay}
            isActive={activeField === 'toDay'}
            onPress={() => setActiveField('toDay')}
          />
        </View>
        {/* The reserved space keeps the wheels from moving under the finger. */}
        <View style={tw`min-h-9`}>
          {errorMessage ? (
            <FieldMessage text={errorMessage} />
          ) : (
            <FieldMessage tone="hint" text="Both days are included." />
          )}
        </View>
        <View style={tw`items-center`}>
          <DatePicker
            date={parseDay(range[activeField])}
            maximumDate={today}
            colorScheme={colorScheme}
            onChange={date =>
              setRange({ ...range, [activeField]: toDayString(date) })
            }
          />
        </View>
      </ScrollView>
      <View style={tw`flex-row gap-2.5 px-4 pt-2`}>
        <Button
          label="Cancel"
          variant="secondary"
          style={tw`flex-1`}
          onPress={() => sheetRef.current?.close()}
        />
        <Button
          label="Apply"
          disabled={errorMessage !== null}
          style={tw`flex-1`}
          onPress={applyRange}
        />
      </View>
    </Sheet>
  );
}
