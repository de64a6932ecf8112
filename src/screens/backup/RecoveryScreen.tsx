import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { StatusMessage } from '../../components/common/StatusMessage';
import { showToast } from '../../components/common/ToastHost';
import { ParagraphRow } from '../../components/settings/ParagraphRow';
import { useTranslation } from '../../contexts/TranslationContext';
import { countRecords } from '../../domain/backup/backupFile';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useShareFile } from '../../hooks/useShareFile';
import {
  discardQuarantine,
  readQuarantine,
  type QuarantinedValue,
} from '../../store/thunks/quarantineThunks';
import type { RootScreenProps } from '../../types/navigation.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { RestorePreview } from './RestorePreview';

/** Offers to recover, export or discard the quarantined value of one slice. */
export const RecoveryScreen = ({
  navigation,
  route,
}: RootScreenProps<'Recovery'>) => {
  const { sliceName } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shareFile = useShareFile();
  const [value, setValue] = useState<
    QuarantinedValue | 'reading' | 'unreadable'
  >('reading');

  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => {
    dispatch(readQuarantine(sliceName)).then(setValue, () =>
      setValue('unreadable'),
    );
  }, [dispatch, sliceName]);

  const handleDiscard = () => {
    setIsConfirmingDiscard(false);
    dispatch(discardQuarantine(sliceName)).then(navigation.goBack, () =>
      showToast({ message: t('settings.deleteAll.failure') }),
    );
  };

  const confirmDiscard = () => setIsConfirmingDiscard(true);

  const title = t('backup.recovery.title');
  if (typeof value === 'string') {
    return (
      <ScreenLayout title={title} hidesOfflineBanner>
        <ScrollContent>
          <StatusMessage
            icon="database-search-outline"
            hue="amber"
            title={t(`backup.recovery.${value}`)}
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  const { text, intactContents } = value;
  const hasIntactContents =
    intactContents.settings !== null ||
    countRecords(intactContents.records) > 0;
  return (
    <ScreenLayout title={title} hidesOfflineBanner>
      <RestorePreview
        backup={intactContents}
        usesSettingsByDefault
        // Intact settings mean that the whole value is intact, and refreshing waits for its removal.
        onRestored={intactContents.settings ? handleDiscard : confirmDiscard}
      >
        <RowGroup>
          <ParagraphRow
            title={t(`backup.collections.${sliceName}`)}
            message={t(
              hasIntactContents
                ? 'backup.recovery.message'
                : 'backup.recovery.nothingIntact',
            )}
            symbol={{ icon: 'database-alert-outline', hue: 'amber' }}
          />
          <ListRow
            title={t('backup.recovery.save')}
            subtitle={t('backup.recovery.saveHint')}
            symbol={{ icon: 'file-export-outline', hue: 'blue' }}
            onPress={() =>
              shareFile({
                title,
                baseName: `damaged-${sliceName}`,
                extension: 'txt',
                text,
              })
            }
          />
          <ListRow
            title={t('backup.recovery.discard')}
            titleColor="red"
            subtitle={t('backup.recovery.discardHint')}
            symbol={{ icon: 'trash-can-outline', hue: 'red' }}
            trailing={null}
            onPress={confirmDiscard}
          />
        </RowGroup>
      </RestorePreview>
      {isConfirmingDiscard && (
        <ConfirmDialog
          icon="trash-can-outline"
          title={t('backup.recovery.discardTitle')}
          message={t('backup.recovery.discardMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={handleDiscard}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </ScreenLayout>
  );
};
