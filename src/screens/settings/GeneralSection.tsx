import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { OptionRow } from '../../components/settings/OptionRow';
import { RefreshIntervalRow } from '../../components/settings/RefreshIntervalRow';
import { MAP_LAYERS } from '../../config/mapLayers';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isLanguage, LANGUAGE_NAMES } from '../../i18n/languages';
import { BackgroundRefreshRow } from '../alerts/BackgroundRefreshRow';
import { usePreference } from './usePreference';

const APPEARANCES = ['system', 'light', 'dark'] as const;

const LANGUAGE_OPTIONS = Object.keys(LANGUAGE_NAMES)
  .filter(isLanguage)
  .map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export const GeneralSection = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [refreshMinutes, setRefreshMinutes] = usePreference('refreshMinutes');
  const [mapLayers] = usePreference('mapLayers');
  const [language, setLanguage] = usePreference('language');
  const [appearance, setAppearance] = usePreference('appearance');

  return (
    <LabeledGroup title={t('settings.general.title')}>
      <RowGroup>
        <RefreshIntervalRow
          selectedMinutes={refreshMinutes}
          onSelect={setRefreshMinutes}
        />
        <BackgroundRefreshRow />
        <ListRow
          title={t('alerts.title')}
          symbol={{ icon: 'bell-outline', hue: 'blue' }}
          onPress={() => navigation.navigate('Alerts')}
        />
        <ListRow
          title={t('settings.layers.title')}
          subtitle={t('settings.layers.summary', {
            enabled: mapLayers.length,
            total: MAP_LAYERS.length,
          })}
          symbol={{ icon: 'layers-outline', hue: 'blue' }}
          onPress={() => navigation.navigate('DefaultLayers')}
        />
        <OptionRow
          title={t('settings.general.language')}
          symbol={{ icon: 'translate', hue: 'blue' }}
          options={[
            { value: 'system', label: t('settings.general.system') },
            ...LANGUAGE_OPTIONS,
          ]}
          selectedValue={language}
          onSelect={setLanguage}
        />
        <OptionRow
          title={t('settings.general.appearance')}
          symbol={{ icon: 'theme-light-dark', hue: 'blue' }}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings.general.${value}`),
          }))}
          selectedValue={appearance}
          onSelect={setAppearance}
        />
      </RowGroup>
    </LabeledGroup>
  );
};
