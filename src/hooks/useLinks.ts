import { useMemo } from 'react';
import { showToast } from '../components/common/ToastHost';
import { useDependencies } from '../contexts/DependenciesContext';
import { useTranslation } from '../contexts/TranslationContext';
import type { Links } from '../types/dependencies.types';
import { parseWebUrl } from '../utils/url';

/** Opens only http and https links, and reports each failure in a toast. */
export const useLinks = (): Links => {
  const { links } = useDependencies();
  const { t } = useTranslation();

  return useMemo(() => {
    const reportLinkError = () =>
      showToast({ message: t('common.errors.openLink') });
    const reportShareError = () =>
      showToast({ message: t('common.errors.share') });
    return {
      openUrl: async url => {
        const scheme = parseWebUrl(url)?.scheme;
        // Android matches the scheme case-sensitively.
        return scheme
          ? links
              .openUrl(scheme + url.slice(scheme.length))
              .catch(reportLinkError)
          : reportLinkError();
      },
      shareText: content => links.shareText(content).catch(reportShareError),
      openSystemSettings: () =>
        links.openSystemSettings().catch(reportLinkError),
    };
  }, [links, t]);
};
