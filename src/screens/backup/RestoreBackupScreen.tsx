import { ListRow } from '../../components/common/ListRow';
import { ProgressBar } from '../../components/common/ProgressBar';
import { RowGroup } from '../../components/common/RowGroup';
import { StatusMessage } from '../../components/common/StatusMessage';
import { TextButton } from '../../components/common/TextButton';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import type { RootScreenProps } from '../../types/navigation.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { RestorePreview } from './RestorePreview';
import { useBackupFile } from './useBackupFile';

const FILE_SYMBOL = { icon: 'file-document-outline', hue: 'blue' } as const;

export const RestoreBackupScreen = ({
  navigation,
}: RootScreenProps<'RestoreBackup'>) => {
  const { t } = useTranslation();
  const { fileState, percent, pickBackup } = useBackupFile();
  const time = useTimeLabel(
    fileState.status === 'parsed' ? fileState.backup.createdAt : null,
    useFormatters().formatTimestamp,
  );

  return (
    <ScreenLayout title={t('backup.restore.title')} hidesOfflineBanner>
      {fileState.status === 'parsed' ? (
        <RestorePreview
          backup={fileState.backup}
          skippedCount={fileState.backup.skippedCount}
          onRestored={navigation.goBack}
        >
          <RowGroup>
            <ListRow
              title={fileState.fileName}
              subtitle={
                time ? t('backup.restore.savedAt', { time }) : undefined
              }
              symbol={FILE_SYMBOL}
              badge={
                <TextButton
                  label={t('backup.restore.change')}
                  onPress={pickBackup}
                />
              }
            />
          </RowGroup>
        </RestorePreview>
      ) : (
        <ScrollContent>
          {fileState.status === 'idle' && (
            <StatusMessage
              icon="backup-restore"
              title={t('backup.restore.introTitle')}
              message={t('backup.restore.introMessage')}
              action={{
                label: t('backup.restore.choose'),
                onPress: pickBackup,
              }}
            />
          )}
          {fileState.status === 'reading' && (
            <RowGroup>
              <ListRow title={fileState.fileName} symbol={FILE_SYMBOL} />
              <ProgressBar
                label={t('backup.restore.progress', { percent })}
                percent={percent}
              />
            </RowGroup>
          )}
          {fileState.status === 'rejected' && (
            <StatusMessage
              icon="file-alert-outline"
              hue="amber"
              title={t('backup.restore.rejected')}
              message={t(`backup.errors.${fileState.errorCode}`)}
              action={{
                label: t('backup.restore.chooseAnother'),
                onPress: pickBackup,
              }}
            />
          )}
        </ScrollContent>
      )}
    </ScreenLayout>
  );
};
