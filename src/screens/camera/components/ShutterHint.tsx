import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { usePermission } from '../../../hooks/usePermission';
import { useTheme } from '../../../styles/useTheme';

export function ShutterHint(): ReactElement {
  const { tw } = useTheme();
  const microphone = usePermission('microphone');
  return (
    <>
      {microphone.status === 'denied' && (
        <Touchable
          onPress={microphone.openSettings}
          style={tw`max-w-full min-h-11 flex-row items-center gap-2 px-4 py-2 rounded-media bg-scrim`}
        >
          <Icon name="microphone-off" size={18} color="white" />
          <AppText variant="caption" color="white" style={tw`shrink`}>
            Videos will be silent.{' '}
            <AppText variant="caption" weight="bold" color="white">
              Open Settings
            </AppText>
          </AppText>
        </Touchable>
      )}
      <View style={tw`px-3 py-1.5 rounded-control bg-scrim`}>
        <AppText variant="caption" weight="medium" color="white">
          Tap for photo, hold for video
        </AppText>
      </View>
    </>
  );
}
