import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { isSerious } from '../../../domain/events/eventPredicates';
import type { LocationDetail } from '../../../domain/locations/buildLocationDetail';
import {
  createCountryRef,
  getLocationId,
} from '../../../domain/locations/locationRefs';
import { findMainStories } from '../../../domain/locations/summarizeStories';
import { useLocationFormatters } from '../../../hooks/useLocationFormatters';
import { StoryMiniMap } from '../../map/StoryMiniMap';
import { LocationRow, StoryCountCaption } from '../LocationRow';
import { AdvisorySection } from './AdvisorySection';
import { ConflictZoneSection } from './ConflictZoneSection';
import { CoverageSection } from './CoverageSection';
import { HazardSection } from './HazardSection';
import { FIRST_PAGE_SIZE, PagedStoryList } from './PagedStoryList';
import { StoriesByDaySection } from './StoriesByDaySection';

/** Every section of a location's page after its latest stories. */
export const LocationSections = memo(
  ({ detail }: { detail: LocationDetail }) => {
    const { location, stories, countryOnlyStories, reportedCities } = detail;
    const { countryCode } = location;
    const { t } = useTranslation();
    const { formatLocationName } = useLocationFormatters();
    const country = createCountryRef(countryCode);
    const earlierSeriousStories = detail.newsStories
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
          countryCode={countryCode}
          stories={detail.hazardStories}
        />
        {location.kind === 'city' && (
          <Section title={t('locations.sections.countryOnly')}>
            {countryOnlyStories.length > 0 && (
              <PagedStoryList stories={countryOnlyStories} />
            )}
            <RowGroup>
              <LocationRow location={country} />
            </RowGroup>
          </Section>
        )}
        <StoryMiniMap
          stories={stories}
          area={location}
          name={formatLocationName(location)}
        />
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
  },
);
