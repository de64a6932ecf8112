import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import type { Brief } from '../../store/selectors/briefSelectors';
import { spacing } from '../../theme/metrics';
import { formatBriefSummary } from './briefText';

export const BriefHero = ({ brief }: { brief: Brief }) => {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const visitTime = useTimeLabel(brief.previousVisitEndedAt, formatTimestamp);
  const updateTime = useTimeLabel(brief.updatedAt, formatTimestamp);

  return (
    <View style={styles.hero}>
      <AppText variant="label" color="onHeroSecondary">
        {brief.previousVisitEndedAt === null
          ? t('brief.period.firstVisit')
          : t('brief.period.sinceVisit', { time: visitTime })}
      </AppText>
      <AppText variant="title" color="onHero">
        {formatBriefSummary(brief, t)}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary">
        {t('brief.updatedAt', { time: updateTime })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: 6, paddingTop: spacing.xs, paddingBottom: 20 },
});
