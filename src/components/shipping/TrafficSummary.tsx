import { StyleSheet, View } from 'react-native';
import { REFERENCE_YEAR } from '../../config/chokepoints';
import { useTranslation } from '../../contexts/TranslationContext';
import type { Chokepoint } from '../../types/shipping.types';
import { AppText } from '../common/AppText';
import { FigureRow } from '../common/FigureRow';
import { Surface } from '../common/Surface';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';
import { TrafficChart } from './TrafficChart';
import { getTrafficHue } from './trafficHues';
import { useShippingFormatters } from './useShippingFormatters';

interface TrafficSummaryProps {
  chokepoint: Chokepoint;
  weekLabel: string;
}

/** The week's figure, the chart and the means, as children of `ScrollContent`. */
export const TrafficSummary = ({
  chokepoint,
  weekLabel,
}: TrafficSummaryProps) => {
  const { t } = useTranslation();
  const { formatComparison, formatMean, formatShipRate } =
    useShippingFormatters();
  const tankerMean = chokepoint.weekMeanTankersPerDay;
  const year = REFERENCE_YEAR;
  return (
    <>
      <View style={styles.header}>
        <AppText variant="title">{formatShipRate(chokepoint)}</AppText>
        <AppText
          variant="secondary"
          weight="semiBold"
          color={getTrafficHue(chokepoint)}
        >
          {formatComparison(chokepoint)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {`${weekLabel} · ${t(`shipping.routes.${chokepoint.id}`)}`}
        </AppText>
      </View>
      <TrafficChart chokepoint={chokepoint} />
      <Surface>
        <FigureRow
          isCompact
          figures={[
            {
              label: t('shipping.figures.referenceShips', { year }),
              value: formatMean(chokepoint.referenceMeanShipsPerDay),
            },
            {
              label: t('shipping.figures.tankers'),
              ...(tankerMean === null
                ? UNKNOWN_FIGURE
                : { value: formatMean(tankerMean) }),
            },
            {
              label: t('shipping.figures.referenceTankers', { year }),
              value: formatMean(chokepoint.referenceMeanTankersPerDay),
            },
          ]}
        />
      </Surface>
    </>
  );
};

const styles = StyleSheet.create({ header: { gap: 2 } });
