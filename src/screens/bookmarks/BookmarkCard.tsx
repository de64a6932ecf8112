import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { TextButton } from '../../components/common/TextButton';
import { EventCard } from '../../components/events/EventCard';
import { useFormatters } from '../../contexts/FormattersContext';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRevisedEventsById } from '../../store/selectors/bookmarkSelectors';
import { radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import type { Bookmark } from '../../types/user.types';
import { EventRow } from '../common/EventRow';

interface BookmarkCardProps {
  bookmark: Bookmark;
  onDelete(bookmark: Bookmark): void;
}

export const BookmarkCard = memo(
  ({ bookmark, onDelete }: BookmarkCardProps) => {
    const { t } = useTranslation();
    const { formatEventTitle } = useFormatters();
    const styles = useThemedStyles(createStyles);
    const navigation = useAppNavigation();
    const { eventSnapshot: event, note } = bookmark;
    const revisedEvent = useAppSelector(state =>
      selectRevisedEventsById(state).get(event.id),
    );
    const hasNote = note !== '';
    const noteLabel = t(hasNote ? 'feed.note.edit' : 'feed.note.add');

    return (
      <EventCard severity={event.severity}>
        <EventRow event={event} />
        {revisedEvent && (
          <View style={styles.inset}>
            <AppText variant="label" color="amber">
              {t('feed.bookmarks.newerVersion')}
            </AppText>
            <AppText weight="medium">{formatEventTitle(revisedEvent)}</AppText>
          </View>
        )}
        {hasNote && (
          <View style={styles.inset}>
            <AppText numberOfLines={5}>{note}</AppText>
          </View>
        )}
        <Divider />
        <View style={styles.actions}>
          <TextButton
            label={noteLabel}
            aria-label={`${noteLabel}: ${formatEventTitle(event)}`}
            icon="pencil-outline"
            onPress={() => navigation.navigate('NoteEditor', { event })}
          />
          <TextButton
            label={t('common.delete')}
            aria-label={`${t('common.delete')}: ${formatEventTitle(event)}`}
            icon="trash-can-outline"
            color="secondaryText"
            onPress={() => onDelete(bookmark)}
          />
        </View>
      </EventCard>
    );
  },
);

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    inset: {
      marginHorizontal: spacing.lg,
      marginBottom: 14,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      borderRadius: radius.tile,
      backgroundColor: colors.control,
    },
    actions: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
    },
  });
