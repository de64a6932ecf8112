import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ChokepointRow } from '../../components/shipping/ChokepointRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectChokepoints } from '../../store/selectors/chokepointSelectors';
import { spacing } from '../../theme/metrics';
import type {
  ChokepointDefinition,
  ChokepointId,
} from '../../types/shipping.types';
import { MissingTraffic, StaleTrafficNote } from './ShippingNotices';

const ListFooter = ({ weekEndDate }: { weekEndDate: number }) => {
  const { t } = useTranslation();
  const date = useTimeLabel(weekEndDate, useFormatters().formatUtcDate);
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="secondaryText">
        {`${t('shipping.week', { date })} · ${t('shipping.origin')}`}
      </AppText>
      <StaleTrafficNote />
    </View>
  );
};

interface ChokepointListProps {
  definitions: readonly ChokepointDefinition[];
}

/** A card with the week's traffic at each of `definitions`, the largest fall first. */
export const ChokepointList = ({ definitions }: ChokepointListProps) => {
  const { t } = useTranslation();
  const { formatUtcDate } = useFormatters();
  const navigation = useAppNavigation();
  const handlePress = useCallback(
    (chokepointId: ChokepointId) =>
      navigation.navigate('ChokepointDetail', { chokepointId }),
    [navigation],
  );
  const ids = definitions.map(({ id }) => id);
  const chokepoints = useAppSelector(selectChokepoints).filter(({ id }) =>
    ids.includes(id),
  );
  if (chokepoints.length === 0) {
    return <MissingTraffic rowCount={ids.length} />;
  }

  const latestDate = Math.max(...chokepoints.map(row => row.weekEndDate));
  const missingIds = ids.filter(id => !chokepoints.some(row => row.id === id));
  const formatEarlierWeek = (weekEndDate: number) =>
    weekEndDate < latestDate
      ? t('shipping.week', { date: formatUtcDate(weekEndDate, latestDate) })
      : undefined;
  return (
    <RowGroup>
      {chokepoints.map(chokepoint => (
        <ChokepointRow
          key={chokepoint.id}
          chokepoint={chokepoint}
          weekLabel={formatEarlierWeek(chokepoint.weekEndDate)}
          onPress={handlePress}
        />
      ))}
      {missingIds.map(id => (
        <ListRow
          key={id}
          title={t(`shipping.names.${id}`)}
          subtitle={t('common.noData')}
          onPress={() => handlePress(id)}
        />
      ))}
      <ListFooter weekEndDate={latestDate} />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
