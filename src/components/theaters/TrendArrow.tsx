import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import type { IconName } from '../../theme/symbols';
import type { ColorName } from '../../theme/themes';
import type { Theater, Trend } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';

const TREND_ICONS: Record<Trend, IconName> = {
  up: 'trending-up',
  flat: 'trending-neutral',
  down: 'trending-down',
};

interface TrendArrowProps {
  theater: Theater;
  color?: ColorName;
}

/** The arrow and the change in 24 hours. An unknown trend has neither. */
export const TrendArrow = ({
  theater: { trend, current, previous },
  color = 'secondaryText',
}: TrendArrowProps) => {
  const { formatSignedNumber } = useFormatters();
  return (
    <View style={styles.trend}>
      {trend && <Icon name={TREND_ICONS[trend]} size={14} color={color} />}
      <AppText
        variant="caption"
        weight="medium"
        color={color}
        isNumeric
        maxFontSizeMultiplier={1.3}
      >
        {trend
          ? formatSignedNumber(current.score - previous.score)
          : UNKNOWN_FIGURE.value}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  trend: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
