import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';
import type { CameraSession } from '../hooks/useCameraSession';

/** Shows the zoom factor, and switches between 1× and 2× without a pinch. */
export function ZoomButton({
  session,
}: {
  session: CameraSession;
}): ReactElement {
  const { tw } = useTheme();
  const label = `${Number(session.zoom.toFixed(1))}×`;
  return (
    <Touchable
      aria-label={`Zoom ${label}`}
      onPress={() => session.updateZoom(zoom => (zoom === 1 ? 2 : 1))}
      style={tw`min-w-11 h-11 px-1.5 items-center justify-center rounded-full bg-scrim`}
    >
      <AppText variant="caption" weight="semibold" color="white">
        {label}
      </AppText>
    </Touchable>
  );
}
