import { useTranslation } from 'react-i18next';
import { BottomAction } from '../../components/common/BottomAction';
import { FilledButton } from '../../components/common/FilledButton';
import { Footnote } from '../../components/common/Footnote';
import { StatusMessage } from '../../components/common/StatusMessage';
import { EventLocation } from '../../components/events/EventLocation';
import { NoteCard } from '../../components/events/NoteCard';
import { useLinks } from '../../hooks/useLinks';
import type { RootScreenProps } from '../../types/navigation.types';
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
  const { openUrl } = useLinks();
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
            event.locationPrecision === 'exact'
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
      <BottomAction>
        <FilledButton
          label={t('feed.detail.openSource')}
          trailingIcon="open-in-new"
          onPress={() => openUrl(event.url)}
        />
      </BottomAction>
    </ScreenLayout>
  );
};
