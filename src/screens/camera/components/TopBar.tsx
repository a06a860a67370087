import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../styles/useTheme';

interface TopBarProps {
  closeLabel: string;
  isCloseDisabled?: boolean;
  onClose(): void;
  center?: ReactNode;
  trailing?: ReactNode;
}

/** The controls below the status bar, over the viewfinder or the capture. */
export function TopBar({
  closeLabel,
  isCloseDisabled,
  onClose,
  center,
  trailing,
}: TopBarProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={tw.style('flex-row items-center gap-2 px-4', {
        marginTop: insets.top + 8,
      })}
    >
      <IconButton
        icon="close"
        label={closeLabel}
        variant="overlay"
        disabled={isCloseDisabled}
        onPress={() => onClose()}
      />
      <View style={tw`flex-1 items-center`}>{center}</View>
      <View style={tw`w-11`}>{trailing}</View>
    </View>
  );
}
