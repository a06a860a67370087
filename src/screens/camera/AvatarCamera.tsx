import type { ReactElement } from 'react';

interface AvatarCameraProps {
  /** Receives the URI of a temporary, resized JPEG file, or null if the user cancelled. */
  onClosed(photoUri: string | null): void;
}

export function AvatarCamera(_props: AvatarCameraProps): ReactElement | null {
  return null;
}
