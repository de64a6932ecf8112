import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FloatingPanel } from './FloatingPanel';
import { LAYER_WARNING_ICONS } from './LayerRow';

/** In a narrower window the title does not fit beside the time window control. */
const MIN_WIDTH_FOR_TITLE = 350;

interface LayersButtonProps {
  /** Only screen readers announce it. */
  activeLayerCount: number;
  warning?: keyof typeof LAYER_WARNING_ICONS;
  onPress(): void;
}

export const LayersButton = memo(
  ({ activeLayerCount, warning, onPress }: LayersButtonProps) => {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    return (
      <FloatingPanel>
        <Touchable
          aria-label={t(
            warning
              ? `map.layers.buttonWarning.${warning}`
              : 'map.layers.button',
            { value: activeLayerCount },
          )}
          onPress={onPress}
          style={styles.button}
        >
          <Icon name="layers-outline" color="text" />
          {width / fontScale >= MIN_WIDTH_FOR_TITLE && (
            <AppText variant="secondary" weight="semiBold">
              {t('map.layers.title')}
            </AppText>
          )}
          {warning && (
            <Icon name={LAYER_WARNING_ICONS[warning]} size={18} color="amber" />
          )}
        </Touchable>
      </FloatingPanel>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
});
