import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { spacing } from '../../theme/metrics';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { FloatingPanel } from './FloatingPanel';

const ICON_SIZE = 22;

interface MapButtonsProps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoom(zoomDelta: number): void;
  onShowList(): void;
}

/** The alternatives to pinching the map and to tapping a shape. */
export const MapButtons = memo(
  ({ canZoomIn, canZoomOut, onZoom, onShowList }: MapButtonsProps) => {
    const { t } = useTranslation();
    return (
      <View style={styles.column}>
        <FloatingPanel>
          <IconButton
            icon="plus"
            size={ICON_SIZE}
            label={t('map.zoomIn')}
            isDisabled={!canZoomIn}
            isRepeatable
            onPress={() => onZoom(1)}
          />
          <Divider />
          <IconButton
            icon="minus"
            size={ICON_SIZE}
            label={t('map.zoomOut')}
            isDisabled={!canZoomOut}
            isRepeatable
            onPress={() => onZoom(-1)}
          />
        </FloatingPanel>
        <FloatingPanel>
          <IconButton
            icon="format-list-bulleted"
            size={ICON_SIZE}
            label={t('map.listInView')}
            onPress={onShowList}
          />
        </FloatingPanel>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  column: { marginLeft: 'auto', gap: spacing.sm },
});
