import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FloatingPanel } from './FloatingPanel';
import { LAYER_WARNING_ICONS } from './LayerRow';

interface LayersButtonProps {
  activeLayerCount: number;
  warning?: keyof typeof LAYER_WARNING_ICONS;
  onPress(): void;
}

export const LayersButton = ({
  activeLayerCount,
  warning,
  onPress,
}: LayersButtonProps) => {
  const { t } = useTranslation();
  return (
    <FloatingPanel style={styles.shrinkable}>
      <Touchable
        aria-label={t(
          warning ? `map.layers.buttonWarning.${warning}` : 'map.layers.button',
          { value: activeLayerCount },
        )}
        onPress={onPress}
        style={styles.button}
      >
        {warning ? (
          <Icon name={LAYER_WARNING_ICONS[warning]} color="amber" />
        ) : (
          <Icon name="layers-outline" color="text" />
        )}
        <AppText
          variant="secondary"
          weight="semiBold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.shrinkable}
        >
          {t('map.layers.title')}
        </AppText>
        <Badge
          label={String(activeLayerCount)}
          hue={warning ? 'amber' : 'blue'}
        />
      </Touchable>
    </FloatingPanel>
  );
};

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md - 2,
  },
});
