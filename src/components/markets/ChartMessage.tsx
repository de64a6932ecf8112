import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import { AppText } from '../common/AppText';
import { FilledButton } from '../common/FilledButton';
import { IconTile } from '../common/IconTile';
import { CHART_HEIGHT } from './TimeChart';

interface ChartMessageProps {
  symbol: IconSymbol;
  title: string;
  message: string;
  onRetry?(): void;
}

/** Takes the chart's height, so that the range control below it does not move. */
export const ChartMessage = ({
  symbol,
  title,
  message,
  onRetry,
}: ChartMessageProps) => {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.container}>
      <IconTile {...symbol} size={48} />
      <View style={styles.text}>
        <AppText variant="headline" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {onRetry && (
        <FilledButton
          label={t('common.retry')}
          variant="neutral"
          onPress={onRetry}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: CHART_HEIGHT,
    paddingBottom: spacing.lg,
  },
  text: { gap: spacing.xs },
});
