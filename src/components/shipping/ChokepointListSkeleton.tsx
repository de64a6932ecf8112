import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';

export const ChokepointListSkeleton = ({ rowCount }: { rowCount: number }) => (
  <Surface>
    <Skeleton>
      {range(rowCount).map(index => (
        <View key={index} style={styles.row}>
          <View style={styles.text}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="35%" height={10} />
          </View>
          <SkeletonBlock width={52} height={22} />
        </View>
      ))}
    </Skeleton>
  </Surface>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  text: { flex: 1, gap: spacing.sm },
});
