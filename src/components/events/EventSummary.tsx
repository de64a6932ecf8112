import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { isMinorEarthquake } from '../../domain/events/groupStories';
import { spacing } from '../../theme/metrics';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import type { WorldEvent } from '../../types/event.types';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import { EventMetadata } from './EventMetadata';

interface EventSummaryProps {
  event: WorldEvent;
  ageLabel: string;
  relatedCount: number;
  isStale: boolean;
  /** Replaces the category tile. */
  leading?: ReactNode;
  /** What a screen reader says for `leading`. */
  leadingLabel?: string;
  onPress(): void;
}

export const EventSummary = ({
  event,
  ageLabel,
  relatedCount,
  isStale,
  leading,
  leadingLabel,
  onPress,
}: EventSummaryProps) => {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const isCompact = useIsCompactLayout();
  const location =
    event.countryCode === null
      ? event.locationName
      : formatCountry(event.countryCode);
  const swarmLabel = isMinorEarthquake(event)
    ? t('common.nearbyEarthquakes', { value: relatedCount })
    : null;
  const accessibilityLabel = [
    leadingLabel,
    event.title,
    t(`common.categories.${event.category}`),
    t('common.severity', { severity: event.severity }),
    location,
    event.sourceDomain,
    relatedCount > 0 &&
      (swarmLabel ?? t('common.otherOutlets', { count: relatedCount })),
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
        <AppText variant="headline" numberOfLines={isCompact ? 7 : 4}>
          {event.title}
        </AppText>
        <EventMetadata
          severity={event.severity}
          location={location}
          sourceDomain={event.sourceDomain}
          relatedLabel={
            relatedCount > 0 ? (swarmLabel ?? `+${relatedCount}`) : null
          }
          ageLabel={ageLabel}
          isStale={isStale}
          isCompact={isCompact}
        />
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
});
