import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { applyOpacity, HUES } from '../../theme/colors';
import { getMarkerColors, MARKER_RING_COLOR } from '../../theme/mapColors';
import { MIN_TOUCH_SIZE, radius } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import { fonts } from '../../theme/typography';

/** Every symbol has this size, because Android clips a map marker to its layout. */
export const MARKER_SIZE = MIN_TOUCH_SIZE;

interface MarkerSymbolProps extends IconSymbol {
  count: number;
  /** The disc of a single earthquake grows with its magnitude. */
  magnitude?: number | null;
  isHighlighted?: boolean;
}

const getDiscSize = ({
  count,
  magnitude,
  isHighlighted,
}: MarkerSymbolProps): number => {
  if (count >= 100) {
    return 36;
  }
  if (count > 1 || isHighlighted) {
    return 32;
  }
  return magnitude ? Math.min(Math.round(14 + 2.8 * magnitude), 32) : 25;
};

/** A disc with an icon and, for a cluster, its count. */
export const MarkerSymbol = memo((props: MarkerSymbolProps) => {
  const { icon, hue, count, isHighlighted } = props;
  const { background, foreground } = getMarkerColors(hue);
  const isCluster = count > 1;
  const discSize = getDiscSize(props);
  const haloSize = isHighlighted ? MARKER_SIZE : discSize + (isCluster ? 7 : 2);
  const haloColor = applyOpacity(HUES[hue].fill, isHighlighted ? 0.45 : 0.26);
  return (
    <View aria-hidden style={[styles.circle, styles.frame]}>
      <View
        style={[
          styles.circle,
          { width: haloSize, height: haloSize, backgroundColor: haloColor },
        ]}
      >
        <View
          style={[
            styles.circle,
            styles.disc,
            {
              width: discSize,
              height: discSize,
              backgroundColor: background,
            },
          ]}
        >
          <MaterialDesignIcons
            name={icon}
            size={isCluster ? 11 : Math.round(discSize * 0.58)}
            color={foreground}
          />
          {isCluster && (
            <Text
              allowFontScaling={false}
              style={[styles.count, { color: foreground }]}
            >
              {count}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  frame: { width: MARKER_SIZE, height: MARKER_SIZE },
  disc: { borderWidth: 1.5, borderColor: MARKER_RING_COLOR },
  count: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 13 },
});
