import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/EmptyState';
import { useDevice } from '../../../device/DeviceContext';
import type { CameraFacing } from '../../../device/camera';
import { usePermission } from '../../../hooks/usePermission';
import { useTheme } from '../../../styles/useTheme';
import { TopBar } from './TopBar';

interface CameraGateProps {
  /** Shown before the system prompt. */
  introduction: ReactNode;
  /** Shows `introduction` even if the camera is permitted. */
  isIntroductionRequired?: boolean;
  onClose(): void;
  renderCamera(facings: CameraFacing[]): ReactElement;
}

/** Renders the camera if one exists and is permitted, and an explanation otherwise. */
export function CameraGate({
  introduction,
  isIntroductionRequired = false,
  onClose,
  renderCamera,
}: CameraGateProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { camera } = useDevice();
  const permission = usePermission('camera');
  const { data: facings, ...facingsQuery } = useQuery({
    queryKey: ['cameraFacings'],
    queryFn: camera.listFacings,
  });

  if (
    permission.status === 'granted' &&
    facings?.length &&
    !isIntroductionRequired
  ) {
    return renderCamera(facings);
  }

  function renderExplanation(): ReactNode {
    if (facingsQuery.isPending) {
      return null;
    }
    if (!facings?.length) {
      return (
        <EmptyState
          icon="camera-off-outline"
          title="No camera found"
          description="Pictures have to be taken in the app. You can still explore the map."
          action={{ label: 'Check again', onPress: facingsQuery.refetch }}
        />
      );
    }
    if (permission.status === 'denied') {
      return (
        <EmptyState
          icon="camera-lock-outline"
          title="Camera access is off"
          description="Allow Hereabouts to use the camera in Settings, then come back."
          action={{ label: 'Open Settings', onPress: permission.openSettings }}
        />
      );
    }
    return permission.status && introduction;
  }

  return (
    <View style={tw`flex-1 bg-surface`}>
      <TopBar closeLabel="Close camera" onClose={onClose} />
      <ScrollView
        contentContainerStyle={tw.style('grow', {
          paddingBottom: Math.max(insets.bottom, 16),
        })}
      >
        {renderExplanation()}
      </ScrollView>
    </View>
  );
}
