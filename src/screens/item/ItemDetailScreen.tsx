import { useEffect } from 'react';
import { StatusMessage } from '../../components/common/StatusMessage';
import { SeverityNote } from '../../components/item/SeverityNote';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { formatEventText } from '../../domain/feed/shareText';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsForeground } from '../../store/selectors/runtimeSelectors';
import { markEventOpened } from '../../store/thunks/alertThunks';
import type { RootScreenProps } from '../../types/navigation.types';
import { BookmarkButton } from '../bookmarks/BookmarkButton';
import { StoryNotes } from '../bookmarks/StoryNotes';
import { OpenSourceBar } from '../common/OpenSourceBar';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { ShareButton } from '../common/ShareButton';
import { EventHeader } from './EventHeader';
import { EventLocation } from './EventLocation';
import { StorySection } from './StorySection';
import { useDetailEvent } from './useDetailEvent';

export const ItemDetailScreen = ({ route }: RootScreenProps<'ItemDetail'>) => {
  const { t } = useTranslation();
  const { formatEventTitle, formatUtcTimestamp } = useFormatters();
  const { event, story } = useDetailEvent(route.params);
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);

  // A background refresh can revise the event while this screen is mounted and unseen.
  useEffect(() => {
    if (event && isForeground) {
      dispatch(markEventOpened(event));
    }
  }, [dispatch, event, isForeground]);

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

  const buildShareContent = () => {
    const title = formatEventTitle(event);
    return {
      title,
      message: formatEventText({ ...event, title }, formatUtcTimestamp),
    };
  };

  return (
    <ScreenLayout
      title={t('feed.detail.title')}
      actions={
        <>
          <ShareButton buildContent={buildShareContent} />
          <BookmarkButton event={event} />
        </>
      }
    >
      <ScrollContent>
        <EventHeader event={event} isCached={story !== undefined} />
        {story && <StorySection story={story} event={event} />}
        <EventLocation event={event} />
        <StoryNotes event={event} />
        <SeverityNote event={event} />
      </ScrollContent>
      <OpenSourceBar url={event.url} />
    </ScreenLayout>
  );
};
