import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import type { Hue } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const TILE_SIZE = 36;

interface TileProps {
  hue: Hue;
  size?: number;
  children: ReactNode;
}

const Tile = ({ hue, size = TILE_SIZE, children }: TileProps) => {
  const { hues } = useAppTheme();
  const borderRadius = (radius.tile * size) / TILE_SIZE;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: hues[hue].tint,
        },
      ]}
    >
      {children}
    </View>
  );
};

export const IconTile = ({
  icon,
  hue,
  size = TILE_SIZE,
}: IconSymbol & { size?: number }) => (
  <Tile hue={hue} size={size}>
    <Icon name={icon} size={Math.round(size * 0.55)} color={hue} />
  </Tile>
);

/** A tile with up to three characters, such as a score or a rank. */
export const NumberTile = ({ value, hue }: { value: string; hue: Hue }) => (
  <Tile hue={hue}>
    <AppText
      variant="headline"
      weight="bold"
      color={hue}
      isNumeric
      maxFontSizeMultiplier={1.1}
    >
      {value}
    </AppText>
  </Tile>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
