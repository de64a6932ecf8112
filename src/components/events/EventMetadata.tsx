import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import { SEVERITY_HUES } from '../../theme/symbols';
import type { Severity } from '../../types/event.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const DOT_SIZE = 10;

/** The size repeats what the color says, for readers who cannot tell the hues apart. */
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
  sourceDomain: string;
  relatedLabel: string | null;
  ageLabel: string;
  isStale: boolean;
  /** Moves the source below the location. */
  isCompact: boolean;
}

export const EventMetadata = ({
  severity,
  location,
  sourceDomain,
  relatedLabel,
  ageLabel,
  isStale,
  isCompact,
}: EventMetadataProps) => {
  const { t } = useTranslation();
  const { hues } = useAppTheme();
  const hasSourceLine = isCompact && location !== null;
  const dotStyle = {
    backgroundColor: hues[SEVERITY_HUES[severity]].fill,
    transform: [{ scale: DOT_SCALES[severity] }],
  };

  return (
    <View>
      <View style={styles.line}>
        <View style={[styles.dot, dotStyle]} />
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={isCompact ? 2 : 1}
          style={styles.origin}
        >
          <AppText variant="caption" weight="medium">
            {location}
          </AppText>
          {location !== null && !hasSourceLine && ' · '}
          {!hasSourceLine && sourceDomain}
        </AppText>
        {!hasSourceLine && relatedLabel && (
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.related}
          >
            {relatedLabel}
          </AppText>
        )}
        <View style={[styles.line, styles.age]}>
          {isStale && (
            <Icon
              name="clock-outline"
              size={14}
              color="amber"
              label={t('common.staleSource')}
            />
          )}
          <AppText variant="caption" color="secondaryText" isNumeric>
            {ageLabel}
          </AppText>
        </View>
      </View>
      {hasSourceLine && (
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.sourceLine}
        >
          {sourceDomain} {relatedLabel}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginRight: 1,
    borderRadius: radius.pill,
  },
  origin: { flexShrink: 1 },
  related: { flexShrink: 0 },
  age: { marginLeft: 'auto', paddingLeft: spacing.xs },
  sourceLine: { paddingLeft: DOT_SIZE + 1 + spacing.xs },
});
