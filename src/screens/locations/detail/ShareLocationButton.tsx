import { formatSharedCoverage } from '../../../components/coverage/formatCoverage';
import { formatZoneName } from '../../../components/maps/useFeatureTitle';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import type { LocationDetail } from '../../../domain/locations/buildLocationDetail';
import { findMainStories } from '../../../domain/locations/summarizeStories';
import { listCountryZones } from '../../../domain/map/conflictZones';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocationFormatters } from '../../../hooks/useLocationFormatters';
import { selectCountryAdvisories } from '../../../store/selectors/advisorySelectors';
import { selectLastUpdatedAt } from '../../../store/selectors/sourceSelectors';
import type { Coverage } from '../../../types/coverage.types';
import { ShareButton } from '../../common/ShareButton';
import {
  formatSharedList,
  formatSharedStory,
  joinParagraphs,
} from '../../common/shareText';

const SHARED_STORY_COUNT = 5;

interface ShareLocationButtonProps {
  detail: LocationDetail;
  coverage: Coverage;
}

/** Renders nothing until there is data. The text does not reveal whether the location is watched. */
export const ShareLocationButton = ({
  detail: { location, stories, seriousCount, publisherCount },
  coverage,
}: ShareLocationButtonProps) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatLocationLabel } = useLocationFormatters();
  const updatedAt = useAppSelector(selectLastUpdatedAt);
  const advisories = useAppSelector(state =>
    selectCountryAdvisories(state, location.countryCode),
  );
  if (updatedAt === null) {
    return null;
  }

  const buildSummary = (): string =>
    stories.length === 0
      ? t('locations.share.noStories')
      : t('locations.share.counts', {
          storyCount: stories.length,
          seriousCount,
          publisherCount,
        });

  const buildConflicts = (): string | null => {
    const names = listCountryZones(location.countryCode).map(zone =>
      formatZoneName(zone, t),
    );
    return names.length === 0
      ? null
      : t('locations.share.conflicts', { names: formatters.formatList(names) });
  };

  const buildAdvice = (): string | null =>
    formatSharedList(
      t('locations.sections.advice'),
      advisories.map(
        advisory =>
          `${formatters.formatAdvisory(advisory)} (${formatters.formatAdvisoryByline(advisory, updatedAt)})`,
      ),
    );

  const buildStories = (): string | null =>
    formatSharedList(
      t('locations.share.mainStories'),
      findMainStories(stories, SHARED_STORY_COUNT).map(story =>
        formatSharedStory(story, t, formatters),
      ),
    );

  const buildContent = () => {
    const title = t('locations.share.title', {
      name: formatLocationLabel(location),
    });
    const paragraphs = [
      title,
      buildSummary(),
      formatSharedCoverage(coverage, t),
      buildConflicts(),
      buildStories(),
      buildAdvice(),
      t('locations.share.footer', {
        time: formatters.formatUtcTimestamp(updatedAt),
      }),
    ];
    return { title, message: joinParagraphs(paragraphs) };
  };

  return <ShareButton color="onHero" buildContent={buildContent} />;
};
