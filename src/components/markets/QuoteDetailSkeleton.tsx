import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';
import { CHART_HEIGHT } from './TimeChart';

export const QuoteDetailSkeleton = () => (
  <Surface>
    <Skeleton style={styles.blocks}>
      <SkeletonBlock width="45%" height={36} />
      <SkeletonBlock width="65%" />
      <SkeletonBlock height={CHART_HEIGHT} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} />
    </Skeleton>
  </Surface>
);

const styles = StyleSheet.create({
  blocks: { gap: spacing.md, padding: spacing.lg },
});
