import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';
import { formatDay } from '../../../utils/format';
import { parseDay } from '../../../utils/timeFilter';

interface DayFieldProps {
  label: string;
  day: string;
  /** The picker edits this field. */
  isActive: boolean;
  isInvalid?: boolean;
  onPress(): void;
}

export function DayField({
  label,
  day,
  isActive,
  isInvalid,
  onPress,
}: DayFieldProps): ReactElement {
  const { tw } = useTheme();
  const text = formatDay(parseDay(day));
  return (
    <Touchable
      role="tab"
      aria-label={`${label}, ${text}`}
      aria-selected={isActive}
      onPress={onPress}
      style={tw.style(
        'flex-1 px-3.5 py-2 rounded-control border-2',
        isActive
          ? 'bg-surface border-foreground'
          : 'bg-surface-secondary border-surface-secondary',
        isInvalid && 'border-danger',
      )}
    >
      <AppText variant="caption" color="foreground-muted">
        {label}
      </AppText>
      <AppText weight="semibold">{text}</AppText>
    </Touchable>
  );
}
