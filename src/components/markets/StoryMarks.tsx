import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { MARK_SIZE, type ChartMark } from '../../domain/markets/chartLayout';
import { radius } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { AppText } from '../common/AppText';

/** Numbers `marks` from 1. A stem joins a moved mark to the price line. */
export const StoryMarks = ({ marks }: { marks: readonly ChartMark[] }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {marks.map(({ x, y, lineY }, index) => (
        <View
          key={index}
          style={[
            styles.stem,
            { left: x, top: Math.min(y, lineY), height: Math.abs(y - lineY) },
          ]}
        />
      ))}
      {marks.map(({ x, y }, index) => (
        <View
          key={index}
          testID="story-mark"
          style={[styles.mark, { left: x, top: y }]}
        >
          <AppText
            variant="caption"
            weight="bold"
            color="onDanger"
            allowFontScaling={false}
          >
            {index + 1}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    stem: {
      position: 'absolute',
      width: 1.5,
      marginLeft: -0.75,
      backgroundColor: colors.danger,
    },
    mark: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      width: MARK_SIZE,
      height: MARK_SIZE,
      margin: -MARK_SIZE / 2,
      borderRadius: radius.pill,
      borderWidth: 1.5,
      borderColor: colors.surface,
      backgroundColor: colors.danger,
    },
  });
