import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import type { Theme } from '../../theme/themes';

const DOT_SIZE = 10;
const HALO_SIZE = 18;

interface TimelineRailProps {
  isFirst: boolean;
  isLast: boolean;
  isCurrent: boolean;
}

/** One row's part of the timeline's vertical line, with the row's dot. */
export const TimelineRail = ({
  isFirst,
  isLast,
  isCurrent,
}: TimelineRailProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.rail}>
      <View style={[styles.upperSegment, !isFirst && styles.line]} />
      <View style={[styles.halo, isCurrent && styles.currentHalo]}>
        <View style={[styles.dot, isCurrent && styles.currentDot]} />
      </View>
      <View style={[styles.lowerSegment, !isLast && styles.line]} />
    </View>
  );
};

const createStyles = ({ colors, hues }: Theme) =>
  StyleSheet.create({
    rail: { alignItems: 'center' },
    upperSegment: { height: 13 },
    lowerSegment: { flex: 1 },
    line: { width: 2, backgroundColor: colors.border },
    halo: {
      width: HALO_SIZE,
      height: HALO_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: HALO_SIZE / 2,
    },
    currentHalo: { backgroundColor: hues.blue.tint },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: DOT_SIZE / 2,
      backgroundColor: colors.switchTrack,
      opacity: 0.5,
    },
    currentDot: { backgroundColor: colors.accent, opacity: 1 },
  });
