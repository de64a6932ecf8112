import { useState } from 'react';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RadioRow } from '../../components/common/RadioRow';
import { RowGroup } from '../../components/common/RowGroup';
import { TextButton } from '../../components/common/TextButton';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { NoteConflict } from '../../types/backup.types';

const PAGE_SIZE = 10;

interface NoteConflictsProps {
  conflicts: NoteConflict[];
  /** The events for which the reader chose the incoming note. */
  replacedEventIds: string[];
  onToggle(eventId: string): void;
}

export const NoteConflicts = ({
  conflicts,
  replacedEventIds,
  onToggle,
}: NoteConflictsProps) => {
  const { t } = useTranslation();
  const { formatEventTitle } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <LabeledGroup title={t('backup.conflicts.title')}>
      {conflicts
        .slice(0, visibleCount)
        .map(
          ({
            currentBookmark: { eventId, eventSnapshot, note },
            incomingNote,
          }) => {
            const isReplaced = replacedEventIds.includes(eventId);
            return (
              <RowGroup key={eventId}>
                <ListRow
                  title={formatEventTitle(eventSnapshot)}
                  subtitle={t('backup.conflicts.hint')}
                  symbol={{ icon: 'note-multiple-outline', hue: 'amber' }}
                />
                <RadioRow
                  title={t('backup.conflicts.current')}
                  subtitle={note}
                  isSelected={!isReplaced}
                  onPress={() => isReplaced && onToggle(eventId)}
                />
                <RadioRow
                  title={t('backup.conflicts.incoming')}
                  subtitle={incomingNote}
                  isSelected={isReplaced}
                  onPress={() => !isReplaced && onToggle(eventId)}
                />
              </RowGroup>
            );
          },
        )}
      {conflicts.length > visibleCount && (
        <TextButton
          label={t('backup.conflicts.more', {
            remaining: conflicts.length - visibleCount,
          })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </LabeledGroup>
  );
};
