import { format } from 'date-fns/format';
import { showToast } from '../components/common/ToastHost';
import { useDependencies } from '../contexts/DependenciesContext';
import { useTranslation } from '../contexts/TranslationContext';
import type { SharedFile } from '../types/dependencies.types';

/** Returns a function that shares `terrabrief-<baseName>-<date>.<extension>`, and reports a failure in a toast. */
export const useShareFile = () => {
  const { t } = useTranslation();
  const { clock, files } = useDependencies();
  return (file: SharedFile): Promise<void> =>
    files
      .shareFile({
        ...file,
        baseName: `terrabrief-${file.baseName}-${format(clock.getNow(), 'yyyy-MM-dd')}`,
      })
      .catch(() => showToast({ message: t('common.errors.share') }));
};
