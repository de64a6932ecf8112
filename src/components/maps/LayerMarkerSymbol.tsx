import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radius } from '../../theme/metrics';
import { LAYER_SYMBOLS } from '../../theme/symbols';
import type { Theme } from '../../theme/themes';
import type { MapMarker } from '../../types/mapView.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MARKER_SIZE, MarkerSymbol } from './MarkerSymbol';

/** Bases are context, so their symbol is smaller and paler than that of a live layer. */
const BaseSymbol = ({ count }: { count: number }) => {
  const styles = useThemedStyles(createStyles);
  const { icon, hue } = LAYER_SYMBOLS.bases;
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.pill}>
        <Icon name={icon} size={12} color={hue} />
        {count > 1 && (
          <AppText
            variant="label"
            color={hue}
            allowFontScaling={false}
            style={styles.count}
          >
            {count}
          </AppText>
        )}
      </View>
    </View>
  );
};

interface LayerMarkerSymbolProps {
  marker: MapMarker;
  isSelected: boolean;
}

export const LayerMarkerSymbol = ({
  marker: { layer, features },
  isSelected,
}: LayerMarkerSymbolProps) =>
  layer === 'bases' && !isSelected ? (
    <BaseSymbol count={features.length} />
  ) : (
    <MarkerSymbol
      {...LAYER_SYMBOLS[layer]}
      count={features.length}
      magnitude={features[0].magnitude}
      isHighlighted={isSelected}
    />
  );

const createStyles = ({ colors, hues }: Theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      height: 20,
      paddingHorizontal: 3,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: hues.slate.fill,
      backgroundColor: colors.surface,
    },
    count: { marginLeft: 1, marginRight: 2, letterSpacing: 0 },
  });
