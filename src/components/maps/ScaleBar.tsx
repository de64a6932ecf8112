import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { applyOpacity } from '../../theme/colors';
import type { Theme } from '../../theme/themes';
import type { Camera } from '../../types/mapView.types';
import { AppText } from '../common/AppText';
import { computeScaleBar } from './layout/scaleBar';

export const ScaleBar = ({ camera }: { camera: Camera }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const scale = computeScaleBar(camera);
  if (!scale) {
    return null;
  }
  const distance = t('map.units.kilometers', {
    value: formatNumber(scale.distanceKm),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { distance })}
      style={styles.panel}
    >
      <AppText variant="caption" weight="medium" allowFontScaling={false}>
        {distance}
      </AppText>
      <View style={[styles.bar, { width: scale.widthPx }]} />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      alignSelf: 'flex-start',
      flexDirection: 'row-reverse',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 8,
      paddingVertical: 3,
      borderRadius: 7,
      backgroundColor: applyOpacity(colors.surface, 0.85),
      pointerEvents: 'none',
    },
    bar: {
      height: 6,
      borderWidth: 1.5,
      borderTopWidth: 0,
      borderColor: colors.secondaryText,
    },
  });
