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
  const formatters = useFormatters();
  const { period, updatedAt } = brief;
  const startTime = useTimeLabel(period.startedAt, formatters.formatTimestamp);
  const updateTime = useTimeLabel(updatedAt, formatters.formatTimestamp);

  return (
    <View style={styles.hero}>
      <AppText variant="label" color="onHeroSecondary">
        {t(`brief.period.${period.kind}`, { time: startTime })}
      </AppText>
      <AppText variant="title" color="onHero">
        {formatBriefSummary(brief, t, formatters)}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary">
        {t('brief.updatedAt', { time: updateTime })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: 6, paddingTop: spacing.md, paddingBottom: 20 },
});
