import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Surface } from '../../components/common/Surface';
import { ChokepointListSkeleton } from '../../components/shipping/ChokepointListSkeleton';
import { API_SOURCES } from '../../config/sources';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectShippingFailureReason } from '../../store/selectors/chokepointSelectors';
import { spacing } from '../../theme/metrics';

const { id: sourceId, name: sourceName } = API_SOURCES.portwatch;

const useFailureExplanation = (isCached: boolean): string | null => {
  const { t } = useTranslation();
  const reason = useAppSelector(state =>
    selectShippingFailureReason(state, isCached),
  );
  return (
    reason && t(`markets.failureReasons.${reason}`, { source: sourceName })
  );
};

/** Replaces traffic that is not cached: a skeleton, and then the reason. */
export const MissingTraffic = ({ rowCount }: { rowCount: number }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const explanation = useFailureExplanation(false);
  if (explanation === null) {
    return <ChokepointListSkeleton rowCount={rowCount} />;
  }
  return (
    <Surface>
      <ListRow
        symbol={{ icon: 'ferry', hue: 'amber' }}
        title={t('shipping.noData')}
        subtitle={explanation}
        onPress={() => navigation.navigate('SourceDetail', { sourceId })}
      />
    </Surface>
  );
};

/** Explains why cached traffic is not being updated. Renders nothing if it is. */
export const StaleTrafficNote = () => {
  const { t } = useTranslation();
  const explanation = useFailureExplanation(true);
  if (explanation === null) {
    return null;
  }
  return (
    <View style={styles.note}>
      <Icon
        name="clock-outline"
        size={14}
        color="amber"
        label={t('common.staleSource')}
      />
      <AppText variant="caption" color="amber" style={styles.text}>
        {explanation}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
