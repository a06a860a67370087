import { useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import type { Pin } from '../../../api/pins';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet, type SheetHandle } from '../../../components/Sheet';
import { SheetHeader } from '../../../components/SheetHeader';
import {
  SPOT_GRID_COLUMN_COUNT,
  SpotGridCell,
} from '../../../components/SpotGridCell';
import { useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../styles/useTheme';
import { describeTimeFilter } from '../../../utils/timeFilter';
import { SpotSheet } from '../../spot/SpotSheet';
import { formatSpotsHere } from '../formatSpotsHere';

const HEADER_HEIGHT = 60;
const CELL_HEIGHT_RATIO = 5 / 4;
/** A cut-off row shows that the grid scrolls. */
const MAX_VISIBLE_ROW_COUNT = 2.7;

interface SpotGridSheetProps {
  pins: Pin[];
  isCapped: boolean;
  onClosed(): void;
}

export function SpotGridSheet({
  pins,
  isCapped,
  onClosed,
}: SpotGridSheetProps): ReactElement {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const timeFilter = useAppSelector(state => state.preferences.timeFilter);
  const sheetRef = useRef<SheetHandle>(null);
  const [openSpotId, setOpenSpotId] = useState<string | null>(null);
  // An open sheet keeps its height when spots come and go.
  const [rowCount] = useState(Math.ceil(pins.length / SPOT_GRID_COLUMN_COUNT));
  const rowHeight = (width / SPOT_GRID_COLUMN_COUNT) * CELL_HEIGHT_RATIO;

  return (
    <Sheet
      ref={sheetRef}
      label="Spots here"
      height={
        HEADER_HEIGHT + rowHeight * Math.min(rowCount, MAX_VISIBLE_ROW_COUNT)
      }
      onClosed={onClosed}
    >
      <SheetHeader
        title={formatSpotsHere(pins.length, isCapped)}
        subtitle={`${describeTimeFilter(timeFilter)}, newest first`}
        onClose={() => sheetRef.current?.close()}
      />
      <FlatList
        testID="spot-grid"
        data={pins}
        numColumns={SPOT_GRID_COLUMN_COUNT}
        windowSize={7}
        contentContainerStyle={tw`grow px-2.5`}
        renderItem={({ item }) => (
          <SpotGridCell spot={item} onPress={setOpenSpotId} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="map-marker-off-outline"
            title="These spots are gone."
          />
        }
      />
      {openSpotId && (
        <SpotSheet
          spotId={openSpotId}
          closeParent={afterClose => sheetRef.current?.close(afterClose)}
          onClosed={() => setOpenSpotId(null)}
        />
      )}
    </Sheet>
  );
}
