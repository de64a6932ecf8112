import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import { CATEGORY_SYMBOLS, SEVERITY_HUES } from '../../theme/symbols';
import type { WorldEvent } from '../../types/event.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

interface EventSummaryProps {
  event: WorldEvent;
  ageLabel: string;
  otherOutletCount: number;
  isStale: boolean;
  /** Replaces the category tile. */
  leading?: ReactNode;
  onPress(): void;
}

export const EventSummary = ({
  event,
  ageLabel,
  otherOutletCount,
  isStale,
  leading,
  onPress,
}: EventSummaryProps) => {
  const { t } = useTranslation();
  const { hues } = useAppTheme();
  const { formatCountry } = useFormatters();
  const location =
    event.countryCode === null
      ? event.locationName
      : formatCountry(event.countryCode);
  const accessibilityLabel = [
    event.title,
    t(`common.categories.${event.category}`),
    t('common.severity', { severity: event.severity }),
    location,
    event.sourceDomain,
    otherOutletCount > 0 &&
      t('common.otherOutlets', { count: otherOutletCount }),
    ageLabel,
    isStale && t('common.staleSource'),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      testID="event-row"
      onPress={onPress}
      style={styles.row}
    >
      {leading ?? <IconTile {...CATEGORY_SYMBOLS[event.category]} />}
      <View style={styles.content}>
        <AppText variant="headline" numberOfLines={4}>
          {event.title}
        </AppText>
        <View style={styles.metadata}>
          <View
            style={[
              styles.severityDot,
              { backgroundColor: hues[SEVERITY_HUES[event.severity]].fill },
            ]}
          />
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            style={styles.origin}
          >
            {location !== null && (
              <AppText variant="caption" weight="medium">
                {location}
              </AppText>
            )}
            {location !== null && ' · '}
            {event.sourceDomain}
          </AppText>
          {otherOutletCount > 0 && (
            <AppText
              variant="caption"
              weight="medium"
              color="secondaryText"
            >{`+${otherOutletCount}`}</AppText>
          )}
          <View style={styles.age}>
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
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  content: { flex: 1, gap: 6 },
  metadata: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  severityDot: {
    width: 8,
    height: 8,
    marginRight: 2,
    borderRadius: radius.pill,
  },
  origin: { flexShrink: 1 },
  age: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
    paddingLeft: spacing.xs,
  },
});
