import { memo } from 'react';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { Surface } from '../../../components/common/Surface';
import { EventListSkeleton } from '../../../components/events/EventListSkeleton';
import { useTranslation } from '../../../contexts/TranslationContext';
import { toCountryRegionId } from '../../../domain/feed/feedRegions';
import type { LocationDetail } from '../../../domain/locations/buildLocationDetail';
import { useOpenFeed } from '../../../hooks/useAppNavigation';
import type { Coverage } from '../../../types/coverage.types';
import { FIRST_PAGE_SIZE, PagedStoryList } from '../../common/PagedStoryList';

interface LatestSectionProps {
  detail: LocationDetail;
  coverage: Coverage;
}

const NoNewsPlaceholder = ({ coverage }: { coverage: Coverage }) => {
  const { t } = useTranslation();
  if (coverage.cause === 'loading') {
    return <EventListSkeleton rowCount={FIRST_PAGE_SIZE} />;
  }
  return (
    <Surface>
      <ListRow
        symbol={{ icon: 'help', hue: 'slate' }}
        title={t(
          coverage.isProvisional
            ? 'locations.noNews.provisionalTitle'
            : 'locations.noNews.title',
        )}
        subtitle={t('locations.noNews.message')}
      />
    </Surface>
  );
};

export const LatestSection = memo(
  ({ detail: { location, newsStories }, coverage }: LatestSectionProps) => {
    const { t } = useTranslation();
    const openFeed = useOpenFeed();
    const hasNews = newsStories.length > 0;
    const feedLink = {
      label: t('common.seeAll'),
      onPress: () =>
        openFeed({ regionId: toCountryRegionId(location.countryCode) }),
    };
    return (
      <Section
        title={t('locations.sections.latest')}
        link={hasNews && location.kind === 'country' ? feedLink : undefined}
      >
        {hasNews ? (
          <PagedStoryList stories={newsStories} />
        ) : (
          <NoNewsPlaceholder coverage={coverage} />
        )}
      </Section>
    );
  },
);
