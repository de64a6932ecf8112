import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { BottomAction } from '../../components/common/BottomAction';
import { FilledButton } from '../../components/common/FilledButton';
import { Footnote } from '../../components/common/Footnote';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { showToast } from '../../components/common/ToastHost';
import { useTranslation } from '../../contexts/TranslationContext';
import type { ConflictResolver } from '../../domain/backup/mergeBookmarks';
import { mergeRecords } from '../../domain/backup/mergeRecords';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectUserRecords } from '../../store/selectors/backupSelectors';
import { restoreBackup } from '../../store/thunks/backupThunks';
import type { Backup } from '../../types/backup.types';
import { toggleItem } from '../../utils/collections';
import { ScrollContent } from '../common/ScrollContent';
import { AddedRecords, OmittedRecords } from './MergeSummary';
import { NoteConflicts } from './NoteConflicts';

interface RestorePreviewProps {
  backup: Backup;
  skippedCount?: number;
  usesSettingsByDefault?: boolean;
  /** Describes where the records come from. */
  children: ReactNode;
  onRestored?(): void;
}

/** Shows what `backup` would add, collects the reader's choices, and merges it. */
export const RestorePreview = ({
  backup,
  skippedCount = 0,
  usesSettingsByDefault = false,
  children,
  onRestored,
}: RestorePreviewProps) => {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const currentRecords = useAppSelector(selectUserRecords);
  const [usesSettings, setUsesSettings] = useState(
    usesSettingsByDefault && backup.settings !== null,
  );
  const [replacedEventIds, setReplacedEventIds] = useState<string[]>([]);
  const [isRestoring, setIsRestoring] = useState(false);

  const resolveConflict = useCallback<ConflictResolver>(
    ({ currentBookmark, incomingNote }) =>
      replacedEventIds.includes(currentBookmark.eventId)
        ? incomingNote
        : currentBookmark.note,
    [replacedEventIds],
  );
  const { results, addedCount: count } = useMemo(
    () => mergeRecords(currentRecords, backup.records, resolveConflict),
    [currentRecords, backup, resolveConflict],
  );

  const handleRestore = async () => {
    setIsRestoring(true);
    const isStored = await dispatch(
      restoreBackup(backup, { usesSettings, resolveConflict }),
    );
    setIsRestoring(false);
    if (!isStored) {
      showToast({ message: t('backup.restore.failure') });
      return;
    }
    setUsesSettings(false);
    // `i18n.t` follows the restored language, unlike the hook's `t`.
    showToast({
      message:
        count > 0
          ? i18n.t('backup.restore.success', { count })
          : i18n.t('backup.restore.settingsSuccess'),
    });
    onRestored?.();
  };

  const labelWithoutRecords = t(
    usesSettings
      ? 'backup.restore.confirmSettings'
      : 'backup.restore.nothingNew',
  );
  const idleLabel =
    count > 0 ? t('backup.restore.confirm', { count }) : labelWithoutRecords;

  return (
    <>
      <ScrollContent>
        {children}
        <AddedRecords incomingRecords={backup.records} results={results} />
        <NoteConflicts
          conflicts={results.bookmarks.noteConflicts}
          replacedEventIds={replacedEventIds}
          onToggle={eventId =>
            setReplacedEventIds(toggleItem(replacedEventIds, eventId))
          }
        />
        <OmittedRecords results={results} skippedCount={skippedCount} />
        {backup.settings && (
          <RowGroup>
            <SwitchRow
              title={t('backup.restore.useSettings')}
              subtitle={t('backup.restore.useSettingsHint')}
              symbol={{ icon: 'cog-outline', hue: 'slate' }}
              isOn={usesSettings}
              onToggle={() => setUsesSettings(!usesSettings)}
            />
          </RowGroup>
        )}
        {replacedEventIds.length === 0 && (
          <Footnote
            icon="shield-check-outline"
            text={t('backup.restore.nothingRemoved')}
          />
        )}
      </ScrollContent>
      <BottomAction>
        <FilledButton
          label={isRestoring ? t('backup.restore.restoring') : idleLabel}
          isBusy={isRestoring}
          isDisabled={count === 0 && !usesSettings}
          onPress={handleRestore}
        />
      </BottomAction>
    </>
  );
};
