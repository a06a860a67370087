import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useTheme } from '../../../styles/useTheme';

export function OwnProfileActions(): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Button
        label="Edit profile"
        variant="secondary"
        size="medium"
        style={tw`grow`}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Button
        label="View on map"
        icon="map-outline"
        variant="secondary"
        size="medium"
        style={tw`grow`}
        onPress={() =>
          openTab({ screen: 'Map', params: { ownSpotsOnly: true } })
        }
      />
    </View>
  );
}
