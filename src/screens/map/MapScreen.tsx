import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { useLayoutSize } from '../../components/maps/useLayoutSize';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { getBaseMapColors } from '../../theme/mapColors';
import { DeferredContent } from '../common/DeferredContent';
import { ScreenLayout } from '../common/ScreenLayout';
import { MapContent, type MapPanel } from './MapContent';

export const MapScreen = () => {
  const { t } = useTranslation();
  const { land } = getBaseMapColors(useAppTheme());
  const { size, handleLayout } = useLayoutSize();
  const [openPanel, setOpenPanel] = useState<MapPanel | null>(null);

  return (
    <ScreenLayout
      title={t('common.tabs.Map')}
      actions={
        <IconButton
          icon="magnify"
          label={t('map.search.open')}
          onPress={() => setOpenPanel('search')}
        />
      }
    >
      <View
        onLayout={handleLayout}
        style={[styles.body, { backgroundColor: land }]}
      >
        <DeferredContent>
          <MapContent
            size={size}
            openPanel={openPanel}
            onPanelChange={setOpenPanel}
          />
        </DeferredContent>
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({ body: { flex: 1 } });
