import { OptionRow } from '../../components/settings/OptionRow';
import { useTranslation } from '../../contexts/TranslationContext';
import { usePreference } from '../settings/usePreference';

const MODES = ['off', 'wifi', 'always'] as const;

export const BackgroundRefreshRow = () => {
  const { t } = useTranslation();
  const [mode, setMode] = usePreference('backgroundRefresh');
  return (
    <OptionRow
      title={t('alerts.background.title')}
      message={t('alerts.offer.privacy')}
      symbol={{ icon: 'update', hue: 'blue' }}
      options={MODES.map(value => ({
        value,
        label: t(`alerts.background.${value}`),
      }))}
      selectedValue={mode}
      onSelect={setMode}
    />
  );
};
