import { TextButton } from '../../components/common/TextButton';
import { MARKET_PROVIDER_URLS } from '../../config/credits';
import { API_SOURCES } from '../../config/sources';
import { useTranslation } from '../../contexts/TranslationContext';
import { useLinks } from '../../hooks/useLinks';

interface ProviderCreditProps {
  sourceId: keyof typeof MARKET_PROVIDER_URLS;
}

/** CoinGecko requires this wording and a link beside its prices. */
export const ProviderCredit = ({ sourceId }: ProviderCreditProps) => {
  const { t } = useTranslation();
  const { openUrl } = useLinks();
  return (
    <TextButton
      role="link"
      label={t('markets.credit', { source: API_SOURCES[sourceId].name })}
      color="secondaryText"
      trailingIcon="open-in-new"
      onPress={() => openUrl(MARKET_PROVIDER_URLS[sourceId])}
    />
  );
};
