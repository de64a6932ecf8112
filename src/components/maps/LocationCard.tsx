import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import type { Coordinates, LocationPrecision } from '../../types/geo.types';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Surface } from '../common/Surface';
import { TextButton } from '../common/TextButton';
import { MiniMap } from './MiniMap';

const MAP_HEIGHT = 148;

/** A less precise location gets a wider view, so that its marker implies no exact position. */
const VIEW_RADIUS_DEGREES: Record<LocationPrecision, number> = {
  exact: 3.5,
  city: 3,
  region: 4.5,
  sea: 7,
  country: 8,
};

interface LocationCardProps {
  point: Coordinates;
  precision: LocationPrecision;
  symbol: IconSymbol;
  title: string;
  caption: string;
  link?: { label: string; onPress(): void };
}

export const LocationCard = ({
  point: { lat, lon },
  precision,
  symbol,
  title,
  caption,
  link,
}: LocationCardProps) => {
  const lonRadius = VIEW_RADIUS_DEGREES[precision];
  const latRadius = lonRadius * Math.cos((lat * Math.PI) / 180);
  return (
    <Surface>
      <MiniMap
        bounds={{
          minLat: lat - latRadius,
          minLon: lon - lonRadius,
          maxLat: lat + latRadius,
          maxLon: lon + lonRadius,
        }}
        markers={[{ id: 'location', lat, lon, symbol, isHighlighted: true }]}
        height={MAP_HEIGHT}
        label={title}
      />
      <Divider />
      <View style={styles.footer}>
        <View style={styles.text}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        </View>
        {link && <TextButton {...link} trailingIcon="chevron-right" />}
      </View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flexGrow: 1, flexBasis: 150, paddingVertical: spacing.md },
});
