import { StyleSheet, View } from 'react-native';
import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import { getSampleValues } from '../../domain/markets/sampleSeries';
import { spacing } from '../../theme/metrics';
import { Badge } from '../common/Badge';
import { Footnote } from '../common/Footnote';
import { Sparkline } from '../common/Sparkline';
import { Surface } from '../common/Surface';

/** Has no axes, since a sample has neither prices nor times. */
export const SampleChart = ({
  instrument,
}: {
  instrument: InstrumentDefinition;
}) => {
  const { t } = useTranslation();
  return (
    <Surface style={styles.card}>
      <View style={styles.badge}>
        <Badge label={t('markets.sample.label')} hue="slate" />
      </View>
      <Sparkline
        values={getSampleValues(instrument)}
        hue="slate"
        height={140}
      />
      <Footnote
        icon="information-outline"
        text={t('markets.sample.chartNotice')}
      />
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  badge: { alignSelf: 'flex-start' },
});
