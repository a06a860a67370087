import { useState, type ReactElement } from 'react';
import type { Spot } from '../../../api/spotDetail';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

interface SpotPhotoProps {
  spot: Spot;
  isThumbnailOnly: boolean;
  onError(): void;
}

export function SpotPhoto({
  spot,
  isThumbnailOnly,
  onError,
}: SpotPhotoProps): ReactElement {
  const { tw } = useTheme();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Open photo full screen"
        onPress={() => setIsViewerOpen(true)}
        style={tw`absolute inset-0`}
      >
        {!isThumbnailOnly && (
          <MediaImage uri={spot.mediaUrl} onError={onError} />
        )}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer spot={spot} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
