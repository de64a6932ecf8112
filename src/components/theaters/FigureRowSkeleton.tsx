import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

const FIGURE_COUNT = 3;

export const FigureRowSkeleton = () => (
  <Skeleton style={styles.row}>
    {Array.from({ length: FIGURE_COUNT }, (_, index) => (
      <View key={index} style={styles.figure}>
        <SkeletonBlock width={36} height={24} />
        <SkeletonBlock width="64%" height={10} />
      </View>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: 14 },
  figure: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
