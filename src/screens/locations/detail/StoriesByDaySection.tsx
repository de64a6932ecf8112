import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../components/common/AppText';
import { Section } from '../../../components/common/Section';
import { Surface } from '../../../components/common/Surface';
import { UNKNOWN_FIGURE } from '../../../components/common/unknownFigure';
import { ColumnChart } from '../../../components/theaters/ColumnChart';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useAppTheme } from '../../../contexts/ThemeContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import { countStoriesByDay } from '../../../domain/locations/countStoriesByDay';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectCountryCoverage } from '../../../store/selectors/coverageSelectors';
import { selectNow } from '../../../store/selectors/runtimeSelectors';
import type { Hue } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';
import type { Story } from '../../../types/story.types';

const SERIOUS_HUE: Hue = 'red';
const OTHER_HUE: Hue = 'slate';

interface StoriesByDaySectionProps {
  countryCode: string;
  stories: readonly Story[];
}

const LegendItem = ({ hue, label }: { hue: Hue; label: string }) => {
  const { hues } = useAppTheme();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.dot, { backgroundColor: hues[hue].fill }]} />
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
};

export const StoriesByDaySection = ({
  countryCode,
  stories,
}: StoriesByDaySectionProps) => {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const endTime = useAppSelector(selectNow);
  const days = useMemo(
    () => countStoriesByDay(stories, endTime),
    [stories, endTime],
  );
  // A day without stories is 0 only if its news was collected.
  const unknownDays = useAppSelector(
    state =>
      days.filter(
        day =>
          day.storyCount === 0 &&
          selectCountryCoverage(state, countryCode, day).isProvisional,
      ),
    shallowEqual,
  );

  const columns = days.map(day => {
    const { storyCount, seriousCount } = day;
    const weekday = formatWeekday(day.startedAt);
    const isUnknown = unknownDays.includes(day);
    return {
      axisLabel: weekday,
      valueLabel: isUnknown ? UNKNOWN_FIGURE.value : String(storyCount),
      accessibilityLabel: isUnknown
        ? t('locations.days.unknownLabel', { weekday })
        : t('locations.days.label', { weekday, storyCount, seriousCount }),
      segments: [
        { hue: OTHER_HUE, value: storyCount - seriousCount },
        { hue: SERIOUS_HUE, value: seriousCount },
      ].filter(({ value }) => value > 0),
    };
  });

  return (
    <Section title={t('locations.sections.days')}>
      <Surface style={styles.card}>
        <ColumnChart columns={columns} />
        <View style={styles.legend}>
          <LegendItem hue={SERIOUS_HUE} label={t('locations.days.serious')} />
          <LegendItem hue={OTHER_HUE} label={t('locations.days.other')} />
          {unknownDays.length > 0 && (
            <AppText variant="caption" color="secondaryText">
              {t('locations.days.unknown')}
            </AppText>
          )}
        </View>
      </Surface>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
