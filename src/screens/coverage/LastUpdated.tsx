import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectWorldCoverage } from '../../store/selectors/coverageSelectors';
import { selectEvaluatedAt } from '../../store/selectors/sourceSelectors';
import type { RootState } from '../../store/store.types';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { MINUTE_MS } from '../../utils/time';

/** Every source of a refresh moves the time by a few milliseconds, which the label does not show. */
const selectEvaluationMinute = (state: RootState) => {
  const evaluatedAt = selectEvaluatedAt(state);
  return evaluatedAt && evaluatedAt - (evaluatedAt % MINUTE_MS);
};

const selectIsStale = (state: RootState) =>
  !selectWorldCoverage(state).isCurrent;

/** The time of the last news, with a clock icon while most feeds are out of date. */
export const LastUpdated = ({ color }: { color: ColorName }) => {
  const { t } = useTranslation();
  const isStale = useAppSelector(selectIsStale);
  const evaluatedAt = useAppSelector(selectEvaluationMinute);
  const time = useTimeLabel(evaluatedAt, useFormatters().formatTimestamp);
  return (
    <View style={styles.line}>
      {isStale && (
        <Icon
          name="clock-outline"
          size={14}
          color={color}
          label={t('common.staleSource')}
        />
      )}
      <AppText variant="caption" color={color} style={styles.text}>
        {t('coverage.lastUpdated', { time })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
