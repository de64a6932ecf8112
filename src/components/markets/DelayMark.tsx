import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import type { QuoteDelay } from '../../domain/markets/quoteState';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A clock and "Delayed" for an old quote. A stale source turns the clock amber, at any age. */
export const DelayMark = ({ delay }: { delay: QuoteDelay }) => {
  const { t } = useTranslation();
  if (!delay.isDelayed && !delay.isSourceStale) {
    return null;
  }
  const color = delay.isSourceStale ? 'amber' : 'secondaryText';
  return (
    <View style={styles.mark}>
      <Icon
        name="clock-outline"
        size={12}
        color={color}
        label={delay.isSourceStale ? t('common.staleSource') : undefined}
      />
      {delay.isDelayed && (
        <AppText variant="caption" color={color} style={styles.text}>
          {t('markets.delayed')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flexShrink: 1, fontSize: 11 },
});
