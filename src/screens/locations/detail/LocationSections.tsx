import { memo } from 'react';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { useTranslation } from '../../../contexts/TranslationContext';
import { isSerious } from '../../../domain/events/eventPredicates';
import type { LocationDetail } from '../../../domain/locations/buildLocationDetail';
import {
  createCountryRef,
  getLocationId,
} from '../../../domain/locations/locationRefs';
import { findMainStories } from '../../../domain/locations/summarizeStories';
import { useLocationFormatters } from '../../../hooks/useLocationFormatters';
import { DeferredContent } from '../../common/DeferredContent';
import { StoryMiniMap } from '../../map/StoryMiniMap';
import { LocationRow, StoryCountCaption } from '../LocationRow';
import { AdvisorySection } from './AdvisorySection';
import { ConflictZoneSection } from './ConflictZoneSection';
import { CoverageSection } from './CoverageSection';
import { HazardSection } from './HazardSection';
import { FIRST_PAGE_SIZE, PagedStoryList } from '../../common/PagedStoryList';
import { StoriesByDaySection } from './StoriesByDaySection';

interface LocationSectionsProps {
  detail: LocationDetail;
}

const StorySections = ({ detail }: LocationSectionsProps) => {
  const { location, newsStories, hazardStories, countryOnlyStories } = detail;
  const { t } = useTranslation();
  const earlierSeriousStories = newsStories
    .slice(FIRST_PAGE_SIZE)
    .filter(isSerious);
  return (
    <>
      {earlierSeriousStories.length > 0 && (
        <Section title={t('locations.sections.earlierSerious')}>
          <PagedStoryList stories={findMainStories(earlierSeriousStories)} />
        </Section>
      )}
      <HazardSection
        countryCode={location.countryCode}
        stories={hazardStories}
      />
      {location.kind === 'city' && (
        <Section
          title={t(
            countryOnlyStories.length > 0
              ? 'locations.sections.countryOnly'
              : 'locations.sections.country',
          )}
        >
          {countryOnlyStories.length > 0 && (
            <PagedStoryList stories={countryOnlyStories} />
          )}
          <RowGroup>
            <LocationRow location={createCountryRef(location.countryCode)} />
          </RowGroup>
        </Section>
      )}
    </>
  );
};

const ContextSections = ({ detail }: LocationSectionsProps) => {
  const { location, stories, reportedCities } = detail;
  const { countryCode } = location;
  const { t } = useTranslation();
  return (
    <>
      <AdvisorySection countryCode={countryCode} />
      <ConflictZoneSection countryCode={countryCode} />
      {stories.length > 0 && (
        <StoriesByDaySection countryCode={countryCode} stories={stories} />
      )}
      {reportedCities.length > 0 && (
        <Section title={t('locations.sections.cities')}>
          <RowGroup>
            {reportedCities.map(city => (
              <LocationRow
                key={getLocationId(city)}
                location={city}
                subtitle={<StoryCountCaption location={city} />}
                hasWatchButton
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <CoverageSection detail={detail} />
    </>
  );
};

/** Every section after the latest stories. Each of the three parts mounts in a render of its own. */
export const LocationSections = memo(({ detail }: LocationSectionsProps) => {
  const { location, stories } = detail;
  const { formatLocationName } = useLocationFormatters();
  return (
    <DeferredContent>
      <StorySections detail={detail} />
      <DeferredContent>
        <StoryMiniMap
          stories={stories}
          area={location}
          name={formatLocationName(location)}
        />
        <DeferredContent>
          <ContextSections detail={detail} />
        </DeferredContent>
      </DeferredContent>
    </DeferredContent>
  );
});
