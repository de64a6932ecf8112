import { PixelRatio, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import { SEVERITY_HUES } from '../../theme/symbols';
import type { Severity } from '../../types/event.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const DOT_SIZE = 10;
/** At a font scale of 1. With less room, the age moves to the next line, so that no word breaks. */
const MIN_ORIGIN_WIDTH = 100;

/** The size encodes the severity too, so that color is not the only signal. */
const DOT_SCALES: Record<Severity, number> = {
  1: 0.6,
  2: 0.7,
  3: 0.8,
  4: 0.95,
  5: 1.1,
};

interface EventMetadataProps {
  severity: Severity;
  location: string | null;
  attribution: string;
  ageLabel: string;
  /** Null unless the event's source is stale. */
  staleLabel: string | null;
}

export const EventMetadata = ({
  severity,
  location,
  attribution,
  ageLabel,
  staleLabel,
}: EventMetadataProps) => {
  const { hues } = useAppTheme();
  const dotStyle = {
    backgroundColor: hues[SEVERITY_HUES[severity]].fill,
    transform: [{ scale: DOT_SCALES[severity] }],
  };
  const flexBasis = MIN_ORIGIN_WIDTH * PixelRatio.getFontScale();

  return (
    <View style={styles.line}>
      <View style={[styles.dot, dotStyle]} />
      <AppText
        variant="caption"
        color="secondaryText"
        style={[styles.origin, { flexBasis }]}
      >
        <AppText variant="caption" weight="medium">
          {location}
        </AppText>
        {location === null ? attribution : `\u00a0· ${attribution}`}
      </AppText>
      {staleLabel !== null && (
        <Icon name="clock-outline" size={14} color="amber" label={staleLabel} />
      )}
      <AppText
        variant="caption"
        color="secondaryText"
        isNumeric
        style={styles.age}
      >
        {ageLabel}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    top: 1,
    marginRight: 1,
    borderRadius: radius.pill,
  },
  age: { marginLeft: 'auto' },
  origin: { flexGrow: 1, maxWidth: '90%', paddingRight: spacing.xs },
});
