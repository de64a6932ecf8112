import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { CategoryTile } from '../../components/events/CategoryTile';
import { ParagraphRow } from '../../components/settings/ParagraphRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import type { WorldEvent } from '../../types/event.types';
import type { AdvertisedFeed } from '../../types/source.types';
import { getHost } from '../../utils/url';

export const FeedHelp = () => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ParagraphRow
        title={t('settings.addFeed.findTitle')}
        message={t('settings.addFeed.findMessage')}
        symbol={{ icon: 'rss', hue: 'orange' }}
      />
      <ParagraphRow
        title={t('settings.addFeed.itemsTitle')}
        message={t('settings.addFeed.itemsMessage')}
        symbol={{ icon: 'filter-variant', hue: 'blue' }}
      />
    </RowGroup>
  );
};

/** Opens nothing, because the event is not stored yet. */
const SampleEventRow = ({ event }: { event: WorldEvent }) => {
  const { formatAge, formatLocation } = useFormatters();
  const ageLabel = useTimeLabel(event.publishedAt, formatAge);
  return (
    <ListRow
      accessible
      title={event.title}
      subtitle={[formatLocation(event), ageLabel].filter(Boolean).join(' · ')}
      leading={
        <CategoryTile category={event.category} severity={event.severity} />
      }
    />
  );
};

export const SampleEvents = ({ events }: { events: WorldEvent[] }) => {
  const { t } = useTranslation();
  if (events.length === 0) {
    return null;
  }
  return (
    <LabeledGroup title={t('settings.addFeed.preview.newest')}>
      <RowGroup>
        {events.map(event => (
          <SampleEventRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </LabeledGroup>
  );
};

interface OtherFeedsProps {
  feeds: AdvertisedFeed[];
  onSelect(url: string): void;
}

export const OtherFeeds = ({ feeds, onSelect }: OtherFeedsProps) => {
  const { t } = useTranslation();
  if (feeds.length === 0) {
    return null;
  }
  return (
    <LabeledGroup title={t('settings.addFeed.preview.otherFeeds')}>
      <RowGroup>
        {feeds.map(({ url, title }) => (
          <ListRow
            key={url}
            title={title || getHost(url)}
            subtitle={url.replace('https://', '')}
            symbol={{ icon: 'rss', hue: 'slate' }}
            onPress={() => onSelect(url)}
          />
        ))}
      </RowGroup>
    </LabeledGroup>
  );
};
