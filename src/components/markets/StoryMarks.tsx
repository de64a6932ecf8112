import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../../contexts/ThemeContext';
import { MARK_ROW_HEIGHT, MARK_SIZE, type ChartMark } from './chartLayout';
import { AppText } from '../common/AppText';

const buildLeaderPath = ({ x, y, labelX }: ChartMark): string =>
  `M${labelX},${MARK_SIZE}L${x},${MARK_ROW_HEIGHT}V${y}`;

/** Numbers `marks` from 1, and joins each number to its time on the price line. */
export const StoryMarks = ({ marks }: { marks: readonly ChartMark[] }) => {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path
          d={marks.map(buildLeaderPath).join('')}
          fill="none"
          stroke={colors.secondaryText}
          strokeOpacity={0.45}
        />
        {marks.map(({ x, y, labelX }) => (
          <Circle
            key={labelX}
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.text}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      {marks.map(({ labelX }, index) => (
        <View
          key={labelX}
          testID="story-mark"
          style={[
            styles.mark,
            { left: labelX - MARK_SIZE / 2, backgroundColor: colors.danger },
          ]}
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

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
  },
});
