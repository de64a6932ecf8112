import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { LABEL_LINE_HEIGHT_PX, layOutLabels } from '../../domain/map/mapLabels';
import type { BaseMapColors } from '../../theme/mapColors';
import { radius } from '../../theme/metrics';
import { fonts } from '../../theme/typography';
import type { Point, Viewport } from '../../types/mapView.types';

/** Prevents a line break when a name is wider than its estimate. */
const EXTRA_WIDTH_PX = 40;
const CITY_DOT_SIZE = 4;

interface MapLabelsProps {
  viewport: Viewport;
  markers: readonly Point[];
  colors: BaseMapColors;
}

export const MapLabels = memo(
  ({ viewport, markers, colors }: MapLabelsProps) => {
    const { formatCountry } = useFormatters();
    const { countries, cities } = layOutLabels(
      viewport,
      markers,
      formatCountry,
    );
    const textStyle = [
      styles.halo,
      { color: colors.label, textShadowColor: colors.land },
    ];
    return (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {countries.map(({ text, box }) => (
          <Text
            key={text}
            allowFontScaling={false}
            style={[
              styles.country,
              textStyle,
              {
                top: box.minY,
                left: box.minX - EXTRA_WIDTH_PX / 2,
                width: box.maxX - box.minX + EXTRA_WIDTH_PX,
              },
            ]}
          >
            {text}
          </Text>
        ))}
        {cities.map(({ text, box }, index) => (
          <View
            key={index}
            style={[
              styles.city,
              { top: box.minY, left: box.minX, height: box.maxY - box.minY },
            ]}
          >
            <View style={[styles.cityDot, { backgroundColor: colors.label }]} />
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.cityName, textStyle]}
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  // iOS draws no text shadow without an offset.
  halo: { textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 2 },
  country: {
    position: 'absolute',
    fontFamily: fonts.semiBold,
    fontSize: 10,
    lineHeight: LABEL_LINE_HEIGHT_PX,
    letterSpacing: 0.6,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
  city: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginLeft: -CITY_DOT_SIZE / 2,
  },
  cityDot: {
    width: CITY_DOT_SIZE,
    height: CITY_DOT_SIZE,
    borderRadius: radius.pill,
  },
  cityName: { fontFamily: fonts.regular, fontSize: 11 },
});
