import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import type { BaseMapColors } from '../../theme/mapColors';
import { fonts } from '../../theme/typography';
import type { MapMarker, Viewport } from '../../types/mapView.types';
import { LABEL_LINE_HEIGHT_PX } from './layout/labelCandidate';
import { layOutLabels, type MapLabel } from './layout/mapLabels';

/** Prevents a line break when a name is wider than its estimate. */
const EXTRA_WIDTH_PX = 40;
/** Centers a city's bullet on its coordinates. */
const BULLET_OFFSET_PX = 3;

const getFrame = ({ kind, box }: MapLabel) => {
  const width = box.maxX - box.minX + EXTRA_WIDTH_PX;
  return kind === 'city'
    ? {
        top: (box.minY + box.maxY - LABEL_LINE_HEIGHT_PX) / 2,
        left: box.minX - BULLET_OFFSET_PX,
        width,
      }
    : { top: box.minY, left: box.minX - EXTRA_WIDTH_PX / 2, width };
};

export interface MapLabelsProps {
  viewport: Viewport;
  markers: readonly MapMarker[];
  colors: BaseMapColors;
}

export const MapLabels = memo(
  ({ viewport, markers, colors }: MapLabelsProps) => {
    const formatters = useFormatters();
    const landColors = { color: colors.label, textShadowColor: colors.land };
    const colorsByKind = {
      country: landColors,
      city: landColors,
      site: { ...landColors, color: colors.strongLabel },
      sea: { color: colors.seaLabel, textShadowColor: colors.sea },
    };
    return (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {layOutLabels(viewport, markers, formatters).map(label => (
          <Text
            key={label.text}
            allowFontScaling={false}
            style={[
              styles.label,
              styles[label.kind],
              colorsByKind[label.kind],
              getFrame(label),
            ]}
          >
            {label.kind === 'city' ? `•\u2009${label.text}` : label.text}
          </Text>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    fontSize: 11,
    lineHeight: LABEL_LINE_HEIGHT_PX,
    textAlign: 'center',
    // iOS draws no text shadow without an offset.
    textShadowOffset: { width: 0, height: 0 },
    textShadowRadius: 2,
  },
  country: {
    fontFamily: fonts.semiBold,
    fontSize: 10,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  sea: { fontFamily: fonts.regular, fontSize: 10, letterSpacing: 0.6 },
  city: { fontFamily: fonts.regular, textAlign: 'left' },
  site: { fontFamily: fonts.semiBold },
});
