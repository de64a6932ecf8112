import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Surface } from '../../../components/common/Surface';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { watchedLocationMoved } from '../../../store/slices/watchlistSlice';
import type { WatchedLocation } from '../../../types/location.types';
import { BatchedRows } from '../BatchedRows';
import { useWatchlistActions } from '../useWatchlistActions';
import { WatchOptionsSheet } from '../WatchOptionsSheet';
import { computeRowHeight, EditorRow } from './EditorRow';
import { MoveDialog } from './MoveDialog';

const listIds = (watchlist: readonly WatchedLocation[]): string[] =>
  watchlist.map(({ id }) => id);

export const WatchlistEditor = ({
  watchlist,
}: {
  watchlist: readonly WatchedLocation[];
}) => {
  const dispatch = useAppDispatch();
  const { unwatchLocation } = useWatchlistActions();
  const rowHeight = computeRowHeight(useWindowDimensions().fontScale);
  const orderedIds = useSharedValue(listIds(watchlist));
  const [editedLocation, setEditedLocation] = useState<WatchedLocation>();
  const [movedLocation, setMovedLocation] = useState<WatchedLocation>();

  useEffect(() => orderedIds.set(listIds(watchlist)), [orderedIds, watchlist]);

  const handleMove = useCallback(
    (id: string, index: number) => {
      dispatch(watchedLocationMoved({ id, index }));
    },
    [dispatch],
  );

  return (
    <Surface>
      {/* One point shorter than its rows, which clips the last divider. */}
      <View style={{ height: watchlist.length * rowHeight - 1 }}>
        <BatchedRows>
          {watchlist.map(location => (
            <EditorRow
              key={location.id}
              location={location}
              isMovable={watchlist.length > 1}
              height={rowHeight}
              orderedIds={orderedIds}
              onEdit={setEditedLocation}
              onRemove={unwatchLocation}
              onHandlePress={setMovedLocation}
              onMove={handleMove}
            />
          ))}
        </BatchedRows>
      </View>
      {editedLocation && (
        <WatchOptionsSheet
          location={editedLocation}
          onDismiss={() => setEditedLocation(undefined)}
        />
      )}
      {movedLocation && (
        <MoveDialog
          location={movedLocation}
          index={watchlist.indexOf(movedLocation)}
          lastIndex={watchlist.length - 1}
          onMove={index => handleMove(movedLocation.id, index)}
          onDismiss={() => setMovedLocation(undefined)}
        />
      )}
    </Surface>
  );
};
