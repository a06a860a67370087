import type { ReactElement } from 'react';

export function UploadQueueCard(): ReactElement | null {
  return null;
}
