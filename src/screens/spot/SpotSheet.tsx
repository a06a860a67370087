import type { ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';

interface SpotSheetProps {
  spotId: string;
  onClosed(): void;
}

export function SpotSheet({ onClosed }: SpotSheetProps): ReactElement {
  return (
    <Sheet label="Spot" height={680} onClosed={onClosed}>
      {null}
    </Sheet>
  );
}
