import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import type { RowFacts } from '../../i18n/rowFormatters';
import { spacing } from '../../theme/metrics';
import type { WorldEvent } from '../../types/event.types';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { CategoryTile } from './CategoryTile';
import { EventMetadata } from './EventMetadata';

const MAX_TITLE_LINE_COUNT = 7;

export interface EventSummaryProps extends RowFacts {
  event: WorldEvent;
  ageLabel: string;
  /** An uppercase line above the headline. */
  overline?: string;
  /** Replaces the category tile. */
  leading?: ReactNode;
  /** The accessibility label of `leading`. */
  leadingLabel?: string;
  onPress(): void;
}

export const EventSummary = (props: EventSummaryProps) => {
  const { event, ageLabel, overline, leading, leadingLabel, onPress } = props;
  const { formatEventTitle, formatRowLabels } = useFormatters();
  const { category, severity } = event;
  const title = formatEventTitle(event);
  const { location, attribution, staleLabel, accessibilityLabels } =
    formatRowLabels(event, props);
  const accessibilityLabel = [
    overline,
    leadingLabel,
    title,
    ...accessibilityLabels,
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
        <AppText variant="headline" numberOfLines={MAX_TITLE_LINE_COUNT}>
          {title}
        </AppText>
        <EventMetadata
          severity={severity}
          location={location}
          attribution={attribution}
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
