import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../styles/useTheme';
import type { ScreenProps } from '../../utils/routes';
import { SpotView } from './SpotView';

export function SpotDetailScreen({
  route,
}: ScreenProps<'SpotDetail'>): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title="Spot" />
      <View
        style={[tw`flex-1`, { paddingBottom: Math.max(insets.bottom, 12) }]}
      >
        <SpotView
          spotId={route.params.spotId}
          onClose={() => navigation.goBack()}
        />
      </View>
    </Screen>
  );
}
