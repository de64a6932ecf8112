import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { showToast } from '../../components/common/ToastHost';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useShareFile } from '../../hooks/useShareFile';
import { selectHasUnreadRecords } from '../../store/slices/storageSlice';
import { createBackupText } from '../../store/thunks/backupThunks';

export const BackupSection = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const shareFile = useShareFile();
  const hasUnreadRecords = useAppSelector(selectHasUnreadRecords);

  const handleSave = () =>
    hasUnreadRecords
      ? showToast({ message: t('backup.save.unread') })
      : shareFile({
          title: t('backup.save.shareTitle'),
          baseName: 'backup',
          extension: 'json',
          text: dispatch(createBackupText()),
        });

  return (
    <LabeledGroup title={t('backup.title')}>
      <RowGroup>
        <ListRow
          title={t('backup.save.title')}
          subtitle={t('backup.save.hint')}
          symbol={{ icon: 'content-save-outline', hue: 'blue' }}
          onPress={handleSave}
        />
        <ListRow
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.hint')}
          symbol={{ icon: 'backup-restore', hue: 'blue' }}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </RowGroup>
    </LabeledGroup>
  );
};
