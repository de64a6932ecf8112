import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { RiskBreakdown } from '../../domain/theaters/riskBreakdown';
import { spacing } from '../../theme/metrics';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import type { Theater } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { GroupLabel } from '../common/GroupLabel';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { CategoryTable } from './CategoryTable';
import { ColumnChart } from './ColumnChart';
import { formatPoints } from './formatPoints';

interface SumRowProps {
  label: string;
  value: string;
  isResult?: boolean;
}

const SumRow = ({ label, value, isResult }: SumRowProps) => {
  const textProps = isResult
    ? ({ variant: 'headline' } as const)
    : ({ variant: 'secondary', color: 'secondaryText' } as const);
  return (
    <View accessible style={styles.sumRow}>
      <AppText {...textProps} style={styles.sumLabel}>
        {label}
      </AppText>
      <AppText {...textProps} isNumeric>
        {value}
      </AppText>
    </View>
  );
};

interface BreakdownCardProps {
  theater: Theater;
  breakdown: RiskBreakdown;
}

export const BreakdownCard = ({ theater, breakdown }: BreakdownCardProps) => {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatSignedNumber, formatWeekday } =
    useFormatters();
  const { riskScore, updatedAt } = theater;
  const uncappedScore = theater.current.score;

  if (theater.eventCount7d === 0) {
    return (
      <RowGroup>
        <ListRow
          symbol={{ icon: 'chart-bar', hue: 'slate' }}
          title={t('theaters.breakdown.emptyTitle')}
          subtitle={t('theaters.breakdown.emptyMessage')}
        />
      </RowGroup>
    );
  }

  const columns = breakdown.days.map(({ startsAt, points, categories }) => ({
    valueLabel: formatPoints(points, categories.length > 0),
    axisLabel: `${formatWeekday(startsAt)}\n${new Date(startsAt).getDate()}`,
    accessibilityLabel: `${formatDate(startsAt, updatedAt)}: ${t('theaters.breakdown.points', { count: points })}`,
    segments: categories.map(({ category, weight }) => ({
      hue: CATEGORY_SYMBOLS[category].hue,
      value: weight,
    })),
  }));

  return (
    <RowGroup>
      <View style={styles.part}>
        <GroupLabel
          title={t('theaters.breakdown.byDay')}
          detail={t('theaters.breakdown.decayHint')}
        />
        <ColumnChart columns={columns} />
      </View>
      <View style={styles.part}>
        <GroupLabel title={t('theaters.breakdown.byCategory')} />
        <CategoryTable parts={breakdown.categories} />
      </View>
      <View style={styles.sum}>
        {uncappedScore > riskScore && (
          <>
            <SumRow
              label={t('theaters.breakdown.total')}
              value={formatNumber(uncappedScore)}
            />
            <SumRow
              label={t('theaters.breakdown.overCap')}
              value={formatSignedNumber(riskScore - uncappedScore)}
            />
          </>
        )}
        <SumRow
          label={t('theaters.figures.riskScore')}
          value={formatNumber(riskScore)}
          isResult
        />
      </View>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  part: { gap: spacing.md, padding: spacing.lg },
  sum: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  sumRow: { flexDirection: 'row', gap: spacing.md },
  sumLabel: { flex: 1 },
});
