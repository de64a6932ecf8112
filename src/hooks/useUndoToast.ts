import { useCallback, useRef } from 'react';
import {
  ACTION_TOAST_DURATION_MS,
  showToast,
} from '../components/common/ToastHost';
import { useDependencies } from '../contexts/DependenciesContext';
import { useTranslation } from '../contexts/TranslationContext';

interface Deletion {
  recordId: string;
  formatMessage(deletedCount: number): string;
  restoreRecord(): void;
}

/**
 * Returns a function that offers to undo a deletion. A new toast replaces the
 * previous one, so its Undo also covers the deletions just before it.
 */
export const useUndoToast = () => {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const batchRef = useRef({
    lastDeletedAt: 0,
    deletionsById: new Map<string, Deletion>(),
  });

  return useCallback(
    (deletion: Deletion) => {
      const now = clock.getNow();
      const { lastDeletedAt, deletionsById } = batchRef.current;
      if (now - lastDeletedAt > ACTION_TOAST_DURATION_MS) {
        deletionsById.clear();
      }
      deletionsById.set(deletion.recordId, deletion);
      batchRef.current.lastDeletedAt = now;

      const handleUndo = () => {
        // A record returns to the index that it had, so the last deletion is undone first.
        Array.from(deletionsById.values())
          .reverse()
          .forEach(({ restoreRecord }) => restoreRecord());
        deletionsById.clear();
      };
      showToast({
        message: deletion.formatMessage(deletionsById.size),
        action: { label: t('common.undo'), onPress: handleUndo },
      });
    },
    [t, clock],
  );
};
