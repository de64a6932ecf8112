import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radius } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import type { LocationRef } from '../../types/location.types';
import { AppText } from '../common/AppText';
import { IconTile, TILE_SIZE } from '../common/IconTile';

/** A pin for a city, and the ISO code for a country, since a flag would take a side in disputes. */
export const LocationTile = ({ location }: { location: LocationRef }) => {
  const styles = useThemedStyles(createStyles);
  if (location.kind === 'city') {
    return <IconTile icon="map-marker-radius" hue="slate" />;
  }
  return (
    <View aria-hidden style={styles.tile}>
      <AppText
        variant="secondary"
        weight="bold"
        color="slate"
        maxFontSizeMultiplier={1.1}
      >
        {location.countryCode}
      </AppText>
    </View>
  );
};

const createStyles = ({ hues }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      width: TILE_SIZE,
      height: TILE_SIZE,
      borderRadius: radius.tile,
      backgroundColor: hues.slate.tint,
    },
  });
