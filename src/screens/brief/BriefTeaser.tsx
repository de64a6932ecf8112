import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectBrief } from '../../store/selectors/briefSelectors';
import { spacing } from '../../theme/metrics';
import { formatBriefSummary } from './briefText';

/** The row on Overview that leads to the brief. */
export const BriefTeaser = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const brief = useAppSelector(selectBrief);
  const formatters = useFormatters();
  const time = useTimeLabel(
    brief?.period.startedAt ?? null,
    formatters.formatTimestamp,
  );
  if (!brief) {
    return null;
  }
  const hasStories = brief.storyCount > 0;

  return (
    <Touchable onPress={() => navigation.navigate('Brief')} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="secondary" weight="semiBold" color="accent">
          {hasStories
            ? t(`brief.teaser.${brief.period.kind}`, {
                count: brief.storyCount,
                time,
              })
            : t('brief.title')}
        </AppText>
        <AppText variant="headline" weight="medium" numberOfLines={2}>
          {hasStories
            ? brief.topStories[0].lead.title
            : formatBriefSummary(brief, t, formatters)}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    padding: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
