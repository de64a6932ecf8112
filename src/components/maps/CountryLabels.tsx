import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import {
  LABEL_LINE_HEIGHT_PX,
  layOutCountryLabels,
} from '../../domain/map/countryLabels';
import { fonts } from '../../theme/typography';
import type { Point, Viewport } from '../../types/mapView.types';

/** Prevents a line break when a name is wider than its estimate. */
const EXTRA_WIDTH_PX = 40;

interface CountryLabelsProps {
  viewport: Viewport;
  markers: readonly Point[];
  color: string;
}

export const CountryLabels = memo(
  ({ viewport, markers, color }: CountryLabelsProps) => {
    const { formatCountry } = useFormatters();
    const labels = layOutCountryLabels(viewport, markers, formatCountry);
    return (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {labels.map(({ countryCode, text, box }) => (
          <Text
            key={countryCode}
            allowFontScaling={false}
            style={[
              styles.label,
              {
                color,
                top: box.minY,
                left: box.minX - EXTRA_WIDTH_PX / 2,
                width: box.maxX - box.minX + EXTRA_WIDTH_PX,
              },
            ]}
          >
            {text}
          </Text>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    fontFamily: fonts.medium,
    fontSize: 10,
    lineHeight: LABEL_LINE_HEIGHT_PX,
    letterSpacing: 0.6,
    textAlign: 'center',
    textTransform: 'uppercase',
  },
});
