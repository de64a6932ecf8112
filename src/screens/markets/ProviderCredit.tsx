import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/common/TextButton';
import type { InstrumentDefinition } from '../../config/instruments';
import { API_SOURCES } from '../../config/sources';
import { useLinks } from '../../hooks/useLinks';

const PROVIDER_URLS = {
  yahoo: 'https://finance.yahoo.com',
  coingecko: 'https://www.coingecko.com',
};

/** CoinGecko requires this wording and a link beside its prices. */
export const ProviderCredit = ({
  sourceId,
}: Pick<InstrumentDefinition, 'sourceId'>) => {
  const { t } = useTranslation();
  const { openUrl } = useLinks();
  return (
    <TextButton
      role="link"
      label={t('markets.credit', { source: API_SOURCES[sourceId].name })}
      color="secondaryText"
      trailingIcon="open-in-new"
      onPress={() => openUrl(PROVIDER_URLS[sourceId])}
    />
  );
};
