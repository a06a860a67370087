import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePermission } from '../../../hooks/usePermission';
import { useTheme } from '../../../styles/useTheme';
import { formatAccuracy, formatCoordinate } from '../../../utils/format';
import type { PositionState } from '../hooks/useCapturePosition';
import { InfoRow, type InfoRowProps } from './InfoRow';

const EXPLANATIONS: Record<
  Exclude<PositionState['status'], 'located'>,
  InfoRowProps
> = {
  waiting: {
    icon: 'crosshairs-question',
    title: 'Waiting for GPS. Spots need your location.',
    description: 'A clear view of the sky helps.',
  },
  expired: {
    icon: 'crosshairs-off',
    title: 'No GPS in time. Spots need your location.',
    description: 'Retake it once the GPS dot is green.',
  },
  not_requested: {
    icon: 'map-marker-question-outline',
    title: 'Spots need your location',
    description: 'Allow it so this can be pinned where you took it.',
  },
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location access is off',
    description: 'Spots need your location. Allow it in Settings.',
  },
  approximate: {
    icon: 'map-marker-radius-outline',
    title: 'Precise location is off',
    description: 'Spots are pinned exactly. Turn it on in Settings.',
  },
  services_disabled: {
    icon: 'map-marker-off-outline',
    title: 'Location services are off',
    description: "Switch on Location in your phone's settings.",
  },
  mocked: {
    icon: 'map-marker-alert-outline',
    title: 'Your location is simulated',
    description: 'Spots need real GPS. Turn off the mock location app.',
  },
};

const STATUSES_FIXED_IN_SETTINGS = [
  'approximate',
  'denied',
  'services_disabled',
];

function describePosition(state: PositionState): InfoRowProps {
  if (state.status !== 'located') {
    return EXPLANATIONS[state.status];
  }
  const { position } = state;
  return {
    icon: 'map-marker-check',
    title: `${formatCoordinate(position)} · ${formatAccuracy(position.accuracyM)}`,
    description: 'Anyone can see exactly where this was taken.',
  };
}

export function PositionRow({ state }: { state: PositionState }): ReactElement {
  const { tw } = useTheme();
  const permission = usePermission('location');
  const message = describePosition(state);
  useAnnouncement(state.position ? message.description : message.title);

  function openSettings(): void {
    // Android's page for the app has no switch for location services.
    if (state.status === 'services_disabled' && Platform.OS === 'android') {
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(
        permission.openSettings,
      );
    } else {
      permission.openSettings();
    }
  }

  return (
    <View style={tw`gap-3`}>
      <InfoRow {...message} />
      {STATUSES_FIXED_IN_SETTINGS.includes(state.status) && (
        <Button
          label="Open Settings"
          icon="cog-outline"
          variant="secondary"
          size="medium"
          onPress={openSettings}
        />
      )}
      {state.status === 'not_requested' && (
        <Button
          label="Allow location"
          variant="secondary"
          size="medium"
          onPress={permission.requestPermission}
        />
      )}
    </View>
  );
}
