import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { SpotView } from './SpotView';
import { LeaveSpotContext } from './hooks/useSpotNavigation';

const SHEET_HEIGHT = 686;

interface SpotSheetProps {
  spotId: string;
  /** Closes the sheet that contains this one, before a link in the spot navigates. */
  closeParent?: SheetHandle['close'];
  onClosed(): void;
}

export function SpotSheet({
  spotId,
  closeParent,
  onClosed,
}: SpotSheetProps): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  const isFocused = useIsFocused();

  // A link or a notification can push a screen, which the modal would cover.
  useEffect(() => {
    if (!isFocused) {
      sheetRef.current?.close(closeParent);
    }
  }, [closeParent, isFocused]);

  function leaveSpot(navigate: () => void): void {
    sheetRef.current?.close(
      closeParent ? () => closeParent(navigate) : navigate,
    );
  }

  return (
    <Sheet
      ref={sheetRef}
      label="Spot"
      height={SHEET_HEIGHT}
      onClosed={onClosed}
    >
      <LeaveSpotContext value={leaveSpot}>
        <SpotView spotId={spotId} onClose={() => sheetRef.current?.close()} />
      </LeaveSpotContext>
    </Sheet>
  );
}
