import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import {
  selectDefaultPeriodName,
  selectPeriodStories,
} from '../../store/selectors/briefPeriodSelectors';
import { selectPreviousVisitEndedAt } from '../../store/selectors/userSelectors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { LastUpdated } from '../coverage/LastUpdated';

/** The row on Overview that leads to the brief. */
export const BriefTeaser = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const periodName = useAppSelector(selectDefaultPeriodName);
  const count = useAppSelector(
    state => selectPeriodStories(state, periodName).length,
  );
  const time = useTimeLabel(
    useAppSelector(selectPreviousVisitEndedAt),
    useFormatters().formatTimestamp,
  );
  return (
    <Touchable onPress={() => navigation.navigate('Brief')} style={styles.row}>
      <AppText variant="secondary" weight="semiBold" color="accent">
        {count > 0
          ? t(`brief.teaser.${periodName}`, { count, time })
          : t('brief.title')}
      </AppText>
      <LastUpdated color="secondaryText" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
});
