import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { TILE_SIZE } from '../common/IconTile';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';

export const EventListSkeleton = ({ rowCount }: { rowCount: number }) => (
  <Skeleton style={styles.list}>
    {Array.from({ length: rowCount }, (_, index) => (
      <Surface key={index} style={styles.row}>
        <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} />
        <View style={styles.lines}>
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="45%" height={10} />
        </View>
      </Surface>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: 11 },
});
