import { useState } from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { BackupError } from '../../domain/backup/backupFile';
import { useAppDispatch } from '../../hooks/useAppStore';
import { readBackupFile } from '../../store/thunks/backupThunks';
import type { BackupErrorCode, ParsedBackup } from '../../types/backup.types';

type BackupFileState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string }
  | { status: 'rejected'; errorCode: BackupErrorCode }
  | { status: 'parsed'; fileName: string; backup: ParsedBackup };

/** Opens the system's file picker, and reads the chosen file as a backup. */
export const useBackupFile = () => {
  const { files } = useDependencies();
  const dispatch = useAppDispatch();
  const [fileState, setFileState] = useState<BackupFileState>({
    status: 'idle',
  });
  const [percent, setPercent] = useState(0);

  const pickBackup = async () => {
    try {
      const file = await files.pickFile();
      if (file) {
        setPercent(0);
        setFileState({ status: 'reading', fileName: file.name });
        const backup = await dispatch(
          readBackupFile(file, share => setPercent(Math.floor(share * 100))),
        );
        setFileState({ status: 'parsed', fileName: file.name, backup });
      }
    } catch (error) {
      setFileState({
        status: 'rejected',
        errorCode: error instanceof BackupError ? error.code : 'unreadable',
      });
    }
  };

  return { fileState, percent, pickBackup };
};
