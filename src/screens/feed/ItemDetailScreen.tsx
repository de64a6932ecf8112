import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/common/Footnote';
import { StatusMessage } from '../../components/common/StatusMessage';
import { EventLocation } from '../../components/events/EventLocation';
import { NoteCard } from '../../components/events/NoteCard';
import { isHazard } from '../../domain/events/eventPredicates';
import type { RootScreenProps } from '../../types/navigation.types';
import { OpenSourceBar } from '../common/OpenSourceBar';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { EventActions } from './detail/EventActions';
import { EventHeader } from './detail/EventHeader';
import { RelatedReports } from './detail/RelatedReports';
import { useDetailEvent } from './detail/useDetailEvent';

export const ItemDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<'ItemDetail'>) => {
  const { t } = useTranslation();
  const { event, bookmark, relatedReports, isCached } = useDetailEvent(
    route.params.eventId,
  );

  if (!event) {
    return (
      <ScreenLayout title={t('feed.detail.title')}>
        <ScrollContent>
          <StatusMessage
            icon="text-box-remove-outline"
            hue="slate"
            title={t('feed.detail.missingTitle')}
            message={t('feed.detail.missingMessage')}
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('feed.detail.title')}
      actions={<EventActions event={event} bookmark={bookmark} />}
    >
      <ScrollContent>
        <EventHeader event={event} isCached={isCached} />
        <EventLocation
          event={event}
          onOpenTheater={theaterId =>
            navigation.navigate('TheaterDetail', { theaterId })
          }
        />
        <Footnote
          icon="information-outline"
          text={t(
            isHazard(event)
              ? 'feed.detail.hazardEstimate'
              : 'feed.detail.newsEstimate',
          )}
        />
        <NoteCard
          note={bookmark?.note ?? ''}
          onEdit={() => navigation.navigate('NoteEditor', { event })}
        />
        {relatedReports.length > 0 && (
          <RelatedReports reports={relatedReports} />
        )}
      </ScrollContent>
      <OpenSourceBar url={event.url} />
    </ScreenLayout>
  );
};
