import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { useFeatureTitle } from '../../../components/maps/useFeatureTitle';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useTimeLabel } from '../../../hooks/useTimeLabel';
import { selectOutages } from '../../../store/selectors/locationSelectors';
import { LAYER_SYMBOLS } from '../../../theme/mapSymbols';
import type { MapFeature } from '../../../types/map.types';
import type { Story } from '../../../types/story.types';
import { PagedStoryList } from '../../common/PagedStoryList';

interface HazardSectionProps {
  countryCode: string;
  stories: readonly Story[];
}

const OutageRow = ({ outage }: { outage: MapFeature }) => {
  const { id, details, source, observedAt } = outage;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTimeLabel(observedAt, useFormatters().formatTimeAgo);
  const isOngoing = details.kind === 'outage' && details.isOngoing;
  return (
    <ListRow
      symbol={LAYER_SYMBOLS.outages}
      title={useFeatureTitle(outage)}
      subtitle={t(
        isOngoing ? 'locations.outage.ongoing' : 'locations.outage.ended',
        { source, time },
      )}
      onPress={() => navigation.push('FeatureDetail', { featureId: id })}
    />
  );
};

/** Renders nothing without a hazard or an outage, since the sources do not see every one. */
export const HazardSection = ({ countryCode, stories }: HazardSectionProps) => {
  const { t } = useTranslation();
  const outages = useAppSelector(selectOutages).filter(
    outage => outage.countryCode === countryCode,
  );
  if (stories.length === 0 && outages.length === 0) {
    return null;
  }
  return (
    <Section title={t('locations.sections.hazards')}>
      {stories.length > 0 && <PagedStoryList stories={stories} />}
      {outages.length > 0 && (
        <RowGroup>
          {outages.map(outage => (
            <OutageRow key={outage.id} outage={outage} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
};
