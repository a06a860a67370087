import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';

interface FilterTagProps {
  icon: IconName;
  text: string;
  /** Read by screen readers. */
  clearLabel: string;
  onClear(): void;
}

/** A restriction that the chips do not spell out, with a button that lifts it. */
export function FilterTag({
  icon,
  text,
  clearLabel,
  onClear,
}: FilterTagProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw`max-w-full flex-row items-center pl-3.5 rounded-[22px] map-control`}
    >
      <Icon name={icon} size={18} color="accent-foreground" />
      <AppText variant="caption" weight="semibold" style={tw`shrink pl-2 py-1`}>
        {text}
      </AppText>
      <Touchable
        aria-label={clearLabel}
        onPress={() => onClear()}
        style={tw`w-11 h-11 items-center justify-center`}
      >
        <Icon name="close-circle" size={20} color="foreground-muted" />
      </Touchable>
    </View>
  );
}
