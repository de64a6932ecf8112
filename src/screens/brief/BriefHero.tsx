import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useFormatters } from '../../contexts/FormattersContext';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectDefaultPeriodName } from '../../store/selectors/briefPeriodSelectors';
import { selectPreviousVisitEndedAt } from '../../store/selectors/userSelectors';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import type { Brief, BriefPeriodName } from '../../types/brief.types';
import { LastUpdated } from '../coverage/LastUpdated';
import { useBriefSummary } from './useBriefSummary';

const WINDOW_NAMES = ['24h', '7d'] as const;

interface BriefHeroProps {
  brief: Brief;
  periodName: BriefPeriodName;
  onSelectPeriod(periodName: BriefPeriodName): void;
}

export const BriefHero = ({
  brief,
  periodName,
  onSelectPeriod,
}: BriefHeroProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { headline, counts } = useBriefSummary(brief, periodName);
  const hasLastVisit = useAppSelector(selectDefaultPeriodName) === 'lastVisit';
  const time = useTimeLabel(
    useAppSelector(selectPreviousVisitEndedAt),
    useFormatters().formatTimestamp,
  );
  const windowOptions = WINDOW_NAMES.map(value => ({
    value,
    label: t(`common.windows.${value}`),
  }));
  const visitOption = {
    value: 'lastVisit',
    label: t('brief.lastVisit'),
  } as const;

  return (
    <View style={styles.hero}>
      <AppText variant="label" color="onHeroSecondary">
        {t(`brief.period.${periodName}`, { time })}
      </AppText>
      <AppText
        variant="title"
        color="onHero"
        role="heading"
        style={styles.title}
      >
        {headline || counts}
      </AppText>
      <View style={styles.facts}>
        {headline !== '' && (
          <AppText variant="caption" color="onHeroSecondary">
            {counts}
          </AppText>
        )}
        <LastUpdated color="onHeroSecondary" />
      </View>
      <SegmentedControl
        label={t('brief.periodLabel')}
        options={hasLastVisit ? [visitOption, ...windowOptions] : windowOptions}
        selectedValue={periodName}
        isOnHero
        onSelect={onSelectPeriod}
      />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    hero: {
      gap: 6,
      padding: spacing.lg,
      paddingTop: spacing.sm,
      backgroundColor: colors.hero,
    },
    title: { fontSize: 22, lineHeight: 28 },
    facts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      paddingBottom: spacing.sm,
    },
  });
