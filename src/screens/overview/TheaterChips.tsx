import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Skeleton } from '../../components/common/Skeleton';
import { useNextFrameValue } from '../../components/common/useNextFrameValue';
import {
  TheaterChip,
  TheaterChipPlaceholder,
} from '../../components/theaters/TheaterChip';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAllTheaterFigures } from '../../hooks/useTheaterFigures';
import { selectOrderedTheaterIds } from '../../store/selectors/theaterSelectors';
import { selectIsPinned } from '../../store/selectors/userSelectors';
import { spacing } from '../../theme/metrics';
import type { Theater, TheaterId } from '../../types/theater.types';

const ROW_COUNT = 2;

interface ConnectedChipProps {
  theaterId: TheaterId;
  theater: Theater | null;
}

const ConnectedChip = memo(({ theaterId, theater }: ConnectedChipProps) => {
  const navigation = useAppNavigation();
  const isPinned = useAppSelector(state =>
    selectIsPinned(state, 'theater', theaterId),
  );
  return (
    <TheaterChip
      isPinned={isPinned}
      theaterId={theaterId}
      theater={theater}
      onPress={() => navigation.navigate('TheaterDetail', { theaterId })}
    />
  );
});

/** Fills columns from the top, and scrolls sideways from edge to edge of the screen. */
const ChipGrid = ({ children }: { children: ReactNode[] }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.scroller}
    contentContainerStyle={styles.grid}
  >
    {Array.from(
      { length: Math.ceil(children.length / ROW_COUNT) },
      (_, index) => (
        <View key={index} style={styles.column}>
          {children.slice(index * ROW_COUNT, (index + 1) * ROW_COUNT)}
        </View>
      ),
    )}
  </ScrollView>
);

export const TheaterChips = ({ isLoading }: { isLoading: boolean }) => {
  // A refresh changes most chips, so they render a frame after the hero.
  const theaterIds = useNextFrameValue(
    useAppSelector(selectOrderedTheaterIds, shallowEqual),
  );
  const theaters = useNextFrameValue(useAllTheaterFigures());
  return isLoading ? (
    <Skeleton>
      <ChipGrid>
        {theaterIds.map(id => (
          <TheaterChipPlaceholder key={id} />
        ))}
      </ChipGrid>
    </Skeleton>
  ) : (
    <ChipGrid>
      {/* With its id as the key, a chip that changes its column would be mounted again. */}
      {theaterIds.map((id, index) => (
        <ConnectedChip
          key={index}
          theaterId={id}
          theater={theaters.find(theater => theater.id === id) ?? null}
        />
      ))}
    </ChipGrid>
  );
};

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  // The bottom padding keeps the scroll view from clipping the shadows.
  grid: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  column: { gap: spacing.sm },
});
