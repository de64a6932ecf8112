import { memo, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { GroupLabel } from '../../components/common/GroupLabel';
import { Surface } from '../../components/common/Surface';
import { showToast } from '../../components/common/ToastHost';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import { TheaterCard } from '../../components/theaters/TheaterCard';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTheaterFigures } from '../../hooks/useTheaterFigures';
import { createTheaterLeadSelector } from '../../store/selectors/theaterDetailSelectors';
import {
  selectEvaluationStatus,
  selectOrderedTheaterIds,
} from '../../store/selectors/theaterSelectors';
import { spacing } from '../../theme/metrics';
import type { TheaterId } from '../../types/theater.types';
import { NoDataMessage } from '../common/NoDataMessage';
import { PinButton } from '../common/PinButton';
import { PullToRefresh } from '../common/PullToRefresh';
import { LastUpdated } from '../coverage/LastUpdated';
import { ScoreCoverageNotice } from '../coverage/ScoreCoverageNotice';

const ROWS_PER_SCREEN = 5;

const TheaterRow = memo(({ theaterId }: { theaterId: TheaterId }) => {
  const { t } = useTranslation();
  const { formatEventTitle } = useFormatters();
  const navigation = useAppNavigation();
  const theater = useTheaterFigures(theaterId);
  const story = useAppSelector(
    useMemo(() => createTheaterLeadSelector(theaterId), [theaterId]),
  );
  const name = t(`common.theaters.${theaterId}`);
  // Pinning can move the row off screen.
  const handlePin = () =>
    showToast({ message: t('theaters.pinConfirmation', { name }) });
  return (
    <TheaterCard
      theaterId={theaterId}
      theater={theater}
      headline={story && formatEventTitle(story.lead)}
      pinButton={
        <PinButton
          kind="theater"
          refId={theaterId}
          name={name}
          onPin={handlePin}
        />
      }
      onPress={() => navigation.navigate('TheaterDetail', { theaterId })}
    />
  );
});

const ListHeader = () => {
  const { t } = useTranslation();
  const status = useAppSelector(selectEvaluationStatus);
  if (status === 'loading') {
    return <EventListSkeleton rowCount={7} />;
  }
  return status === 'noData' ? (
    <Surface>
      <NoDataMessage />
    </Surface>
  ) : (
    <View style={styles.header}>
      <ScoreCoverageNotice />
      <View style={styles.caption}>
        <GroupLabel title={t('theaters.lastSevenDays')} />
        <LastUpdated color="secondaryText" />
      </View>
    </View>
  );
};

/** Pinned theaters first, then the others by score. */
export const TheaterList = () => {
  const status = useAppSelector(selectEvaluationStatus);
  const theaterIds = useAppSelector(selectOrderedTheaterIds, shallowEqual);
  return (
    <FlatList
      testID="theater-list"
      data={status === 'loading' ? [] : theaterIds}
      keyExtractor={theaterId => theaterId}
      renderItem={({ item }) => <TheaterRow theaterId={item} />}
      initialNumToRender={ROWS_PER_SCREEN}
      maxToRenderPerBatch={ROWS_PER_SCREEN}
      ListHeaderComponent={ListHeader}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
