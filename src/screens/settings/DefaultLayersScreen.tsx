import { AppText } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { MAP_LAYERS } from '../../config/mapLayers';
import { useTranslation } from '../../contexts/TranslationContext';
import { LAYER_SYMBOLS } from '../../theme/mapSymbols';
import { toggleItem } from '../../utils/collections';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { usePreference } from './usePreference';

export const DefaultLayersScreen = () => {
  const { t } = useTranslation();
  const [mapLayers, setMapLayers] = usePreference('mapLayers');
  return (
    <ScreenLayout title={t('settings.layers.title')} hidesOfflineBanner>
      <ScrollContent>
        <AppText variant="secondary" color="secondaryText">
          {t('settings.layers.hint')}
        </AppText>
        <RowGroup>
          {MAP_LAYERS.map(layer => (
            <SwitchRow
              key={layer}
              title={t(`common.layers.${layer}`)}
              symbol={LAYER_SYMBOLS[layer]}
              isOn={mapLayers.includes(layer)}
              onToggle={() => setMapLayers(toggleItem(mapLayers, layer))}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </ScreenLayout>
  );
};
