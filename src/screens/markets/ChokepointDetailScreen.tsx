import { useMemo } from 'react';
import { Footnote } from '../../components/common/Footnote';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { TrafficSummary } from '../../components/shipping/TrafficSummary';
import { getChokepointDefinition } from '../../config/chokepoints';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { getRadiusBounds } from '../../domain/locations/locationBounds';
import { findChokepointStories } from '../../domain/shipping/findChokepointStories';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectChokepoints } from '../../store/selectors/chokepointSelectors';
import { selectStories } from '../../store/selectors/storySelectors';
import type { RootScreenProps } from '../../types/navigation.types';
import type { ChokepointDefinition } from '../../types/shipping.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { StoryMiniMap } from '../map/StoryMiniMap';
import { ChokepointStories } from './ChokepointStories';
import { ProviderCredit } from './ProviderCredit';
import { MissingTraffic, StaleTrafficNote } from './ShippingNotices';

const MAP_RADIUS_KM = 400;

interface DefinitionProps {
  definition: ChokepointDefinition;
}

const Traffic = ({ definition }: DefinitionProps) => {
  const { t } = useTranslation();
  const chokepoint = useAppSelector(state =>
    selectChokepoints(state).find(({ id }) => id === definition.id),
  );
  const date = useTimeLabel(
    chokepoint?.weekEndDate ?? null,
    useFormatters().formatUtcDate,
  );
  if (!chokepoint) {
    return <MissingTraffic rowCount={4} />;
  }
  return (
    <>
      <StaleTrafficNote />
      <TrafficSummary
        chokepoint={chokepoint}
        weekLabel={t('shipping.week', { date })}
      />
      <Footnote icon="information-outline" text={t('shipping.caveat')} />
    </>
  );
};

const News = ({ definition }: DefinitionProps) => {
  const { t } = useTranslation();
  const allStories = useAppSelector(selectStories);
  const stories = useMemo(
    () => findChokepointStories(allStories, definition.id),
    [allStories, definition],
  );
  const bounds = useMemo(
    () => getRadiusBounds(definition, MAP_RADIUS_KM),
    [definition],
  );
  return (
    <>
      <StoryMiniMap
        stories={stories}
        area={bounds}
        name={t(`shipping.names.${definition.id}`)}
      />
      <ChokepointStories stories={stories} />
    </>
  );
};

const TheaterLinks = ({ definition }: DefinitionProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {definition.theaterIds.map(theaterId => (
        <ListRow
          key={theaterId}
          symbol={{ icon: 'radar', hue: 'slate' }}
          title={t(`common.theaters.${theaterId}`)}
          subtitle={t('shipping.theaterLink')}
          onPress={() => navigation.navigate('TheaterDetail', { theaterId })}
        />
      ))}
    </RowGroup>
  );
};

export const ChokepointDetailScreen = ({
  route,
}: RootScreenProps<'ChokepointDetail'>) => {
  const { t } = useTranslation();
  const definition = getChokepointDefinition(route.params.chokepointId);
  return (
    <ScreenLayout title={t(`shipping.names.${definition.id}`)}>
      <ScrollContent isRefreshable>
        <Traffic definition={definition} />
        <News definition={definition} />
        <TheaterLinks definition={definition} />
        <ProviderCredit sourceId="portwatch" />
      </ScrollContent>
    </ScreenLayout>
  );
};
