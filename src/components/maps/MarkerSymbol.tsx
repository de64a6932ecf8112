import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, Text, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { isSerious } from '../../domain/events/eventPredicates';
import {
  findTopMagnitude,
  getFeatureSeverity,
} from '../../domain/map/featureImportance';
import { isStoryFeature } from '../../domain/map/featureKinds';
import { applyOpacity } from '../../theme/colors';
import { getCountryLabelColors, getMarkerColors } from '../../theme/mapColors';
import { HAZARD_ICONS, LAYER_SYMBOLS } from '../../theme/mapSymbols';
import { radius } from '../../theme/metrics';
import { CATEGORY_SYMBOLS, type IconSymbol } from '../../theme/symbols';
import { fonts } from '../../theme/typography';
import type { MapFeature } from '../../types/map.types';
import type { MapMarker } from '../../types/mapView.types';
import { COUNTRY_LABEL_FONT_RATIO } from './layout/countryCounts';
import { isPin } from './layout/markers';

export const SELECTED_HALO_WIDTH = 10;
const SERIOUS_HALO_WIDTH = 4;

interface MarkerSymbolProps {
  marker: MapMarker;
  isSelected: boolean;
}

const getFeatureSymbol = (feature: MapFeature): IconSymbol => {
  const symbol =
    feature.layer === 'incidents' && isStoryFeature(feature)
      ? CATEGORY_SYMBOLS[feature.story.lead.category]
      : LAYER_SYMBOLS[feature.layer];
  return feature.hazard
    ? { ...symbol, icon: HAZARD_ICONS[feature.hazard.kind] }
    : symbol;
};

const CountryLabel = ({ marker, isSelected }: MarkerSymbolProps) => {
  const { lead, features, name, width, height } = marker;
  const { nameColor, countColor, ...boxColors } = getCountryLabelColors(
    useAppTheme(),
    getFeatureSeverity(lead),
    isSelected,
  );
  const fontSize = height * COUNTRY_LABEL_FONT_RATIO;
  return (
    <View style={[styles.label, boxColors, { width, height }]}>
      <Text
        allowFontScaling={false}
        style={[styles.labelText, { color: nameColor, fontSize }]}
      >
        {`${name}\u2002`}
        <Text style={[styles.count, { color: countColor }]}>
          {features.length}
        </Text>
      </Text>
    </View>
  );
};

/** Returns the figure of a capsule: the top magnitude of earthquakes, or the drop of a single outage. */
const useFigure = ({ lead, features, shape }: MapMarker): string | null => {
  const { formatNumber } = useFormatters();
  if (shape !== 'capsule') {
    return null;
  }
  if (lead.details.kind === 'outage' && features.length === 1) {
    return `−${formatNumber(lead.details.dropPercent)}%`;
  }
  const magnitude = findTopMagnitude(features);
  return magnitude === null ? null : `M${formatNumber(magnitude, 1)}`;
};

/** A single feature has its icon, and a cluster its count. A capsule adds its figure, or else the layer's icon. */
const SymbolContent = ({
  marker,
  color,
}: {
  marker: MapMarker;
  color: string;
}) => {
  const { lead, features, shape, height } = marker;
  const figure = useFigure(marker);
  const hasCount = features.length > 1 && shape !== 'badge';
  const hasIcon = !hasCount || (shape === 'capsule' && figure === null);
  const textStyle = {
    color,
    fontSize: Math.max(Math.round(height * 0.43), 10),
  };
  return (
    <>
      {hasIcon && (
        <MaterialDesignIcons
          name={getFeatureSymbol(lead).icon}
          size={Math.round(height * 0.6)}
          color={color}
        />
      )}
      {hasCount && (
        <Text allowFontScaling={false} style={[styles.count, textStyle]}>
          {features.length}
        </Text>
      )}
      {figure !== null && (
        <Text allowFontScaling={false} style={[styles.figure, textStyle]}>
          {hasCount ? `· ${figure}` : figure}
        </Text>
      )}
    </>
  );
};

const PointSymbol = ({ marker, isSelected }: MarkerSymbolProps) => {
  const { lead, shape, width, height } = marker;
  const severity = getFeatureSeverity(lead);
  // A provider's measurement stands out from severity 2, and a story only when it is serious.
  const isEmphasized = isSelected || (severity > 1 && !isStoryFeature(lead));
  const { hue } = getFeatureSymbol(lead);
  const colors = getMarkerColors(useAppTheme(), hue, severity, isEmphasized);
  const haloStyle = (isSelected || isSerious({ severity })) && {
    padding: isSelected ? SELECTED_HALO_WIDTH : SERIOUS_HALO_WIDTH,
    backgroundColor: colors.halo,
  };
  const backgroundColor =
    shape === 'dot' && !isEmphasized
      ? applyOpacity(colors.ring, 0.55)
      : colors.fill;
  return (
    <View style={[styles.halo, haloStyle]}>
      <View
        style={[
          styles.body,
          { width, height, backgroundColor, borderColor: colors.ring },
        ]}
      >
        {shape !== 'dot' && (
          <SymbolContent marker={marker} color={colors.text} />
        )}
      </View>
    </View>
  );
};

const PinSymbol = ({ marker, isSelected }: MarkerSymbolProps) => {
  const { lead, shape, width, height } = marker;
  const backgroundColor = useAppTheme().hues[getFeatureSymbol(lead).hue].fill;
  return (
    <View
      style={[
        styles.pin,
        shape === 'pinDown' && styles.pinDown,
        { width, height },
      ]}
    >
      <PointSymbol
        marker={{ ...marker, shape: 'badge', height: width }}
        isSelected={isSelected}
      />
      <View
        style={[styles.stem, { height: height / 2 - width, backgroundColor }]}
      />
    </View>
  );
};

export const MarkerSymbol = (props: MarkerSymbolProps) => {
  if (props.marker.shape === 'countryLabel') {
    return <CountryLabel {...props} />;
  }
  return isPin(props.marker) ? (
    <PinSymbol {...props} />
  ) : (
    <PointSymbol {...props} />
  );
};

const styles = StyleSheet.create({
  halo: { borderRadius: radius.pill },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  pin: { alignItems: 'center' },
  pinDown: { flexDirection: 'column-reverse' },
  stem: { width: 2 },
  count: { fontFamily: fonts.bold },
  figure: { fontFamily: fonts.medium },
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
  },
  labelText: {
    // Prevents a line break when the text is wider than its estimate.
    marginHorizontal: -20,
    fontFamily: fonts.semiBold,
  },
});
