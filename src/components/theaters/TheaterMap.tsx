import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getConflictZones } from '../../domain/map/bundledLayers';
import type { ScorableEvent } from '../../domain/theaters/riskScore';
import { spacing } from '../../theme/metrics';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import type { TheaterDefinition } from '../../types/theater.types';
import { groupBy } from '../../utils/collections';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { MiniMap } from '../maps/MiniMap';

const MAP_HEIGHT = 240;

interface TheaterMapProps {
  theater: TheaterDefinition;
  events: readonly ScorableEvent[];
}

/** Returns one marker for each location and category. */
const createMarkers = (events: readonly ScorableEvent[]) =>
  Array.from(
    groupBy(events, ({ category, lat, lon }) => `${category}:${lat}:${lon}`),
    ([id, group]) => ({
      id,
      lat: group[0].lat,
      lon: group[0].lon,
      symbol: CATEGORY_SYMBOLS[group[0].category],
      count: group.length,
    }),
  );

export const TheaterMap = ({ theater, events }: TheaterMapProps) => {
  const { t } = useTranslation();
  const markers = useMemo(() => createMarkers(events), [events]);
  const name = t(`common.theaters.${theater.id}`);
  return (
    <RowGroup>
      <MiniMap
        bounds={theater.bounds}
        markers={markers}
        shapes={getConflictZones()}
        height={MAP_HEIGHT}
        label={t('theaters.map.label', { name })}
      />
      <AppText variant="caption" color="secondaryText" style={styles.caption}>
        {t('theaters.map.caption')}
      </AppText>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
