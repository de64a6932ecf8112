import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { isHazard } from '../../domain/events/eventPredicates';
import { getPublisher } from '../../domain/stories/publishers';
import { spacing } from '../../theme/metrics';
import type { WorldEvent } from '../../types/event.types';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import { CategoryTile } from './CategoryTile';
import { EventMetadata } from './EventMetadata';

export interface EventSummaryProps {
  event: WorldEvent;
  ageLabel: string;
  isStale: boolean;
  /** The publishers of the event's story, its own included. */
  publisherCount?: number;
  /** The other earthquakes of the event's swarm. */
  nearbyCount?: number;
  /** `domain` is "wire.example +3". `publishers` is "4 publishers", or the name of the only one. */
  attributionStyle?: 'domain' | 'publishers';
  /** An uppercase line above the headline. */
  overline?: string;
  /** Replaces the category tile. */
  leading?: ReactNode;
  /** The accessibility label of `leading`. */
  leadingLabel?: string;
  onPress(): void;
}

export const EventSummary = ({
  event,
  ageLabel,
  isStale,
  publisherCount = 1,
  nearbyCount = 0,
  attributionStyle = 'publishers',
  overline,
  leading,
  leadingLabel,
  onPress,
}: EventSummaryProps) => {
  const { t } = useTranslation();
  const { formatCountry, formatEventTitle, formatLocation } = useFormatters();
  const isCompact = useIsCompactLayout();
  const { category, severity, countryCode, sourceDomain } = event;
  const title = formatEventTitle(event);
  const otherCount = publisherCount - 1;
  const swarmLabel =
    nearbyCount > 0 && t('feed.row.nearbyEarthquakes', { value: nearbyCount });
  const staleLabel = isStale ? t('common.staleSource') : null;
  // The title of a hazard already contains its `locationName`.
  const location =
    isHazard(event) && countryCode !== null
      ? formatCountry(countryCode)
      : formatLocation(event);

  const formatAttribution = () => {
    if (attributionStyle === 'domain') {
      return otherCount > 0
        ? `${sourceDomain}\u00a0+${otherCount}`
        : sourceDomain;
    }
    return otherCount > 0
      ? t('feed.row.publishers', { count: publisherCount })
      : getPublisher(event);
  };

  const accessibilityLabel = [
    overline,
    leadingLabel,
    title,
    t(`common.categories.${category}`),
    t('common.severity', { severity }),
    location,
    sourceDomain,
    otherCount > 0 && t('feed.row.otherPublishers', { count: otherCount }),
    swarmLabel,
    ageLabel,
    staleLabel,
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
      {overline !== undefined && (
        <AppText variant="label" color="accent" style={styles.overline}>
          {overline}
        </AppText>
      )}
      {leading ?? <CategoryTile category={category} severity={severity} />}
      <View style={styles.content}>
        <AppText variant="headline" numberOfLines={isCompact ? 7 : 4}>
          {title}
        </AppText>
        <EventMetadata
          severity={severity}
          location={location}
          attribution={[formatAttribution(), swarmLabel]
            .filter(Boolean)
            .join(' ')}
          ageLabel={ageLabel}
          staleLabel={staleLabel}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  overline: { width: '100%' },
  content: { flex: 1, gap: 6 },
});
