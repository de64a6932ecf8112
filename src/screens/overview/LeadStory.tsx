import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { countPublishers, getPublisher } from '../../domain/stories/publishers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectDevelopingStoryIds } from '../../store/selectors/storySelectors';
import { HUES } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import type { Story } from '../../types/story.types';
import { HOUR_MS } from '../../utils/time';

const DevelopingBadge = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <Icon name="trending-up" size={13} color="hero" />
      <AppText variant="label" color="hero" maxFontSizeMultiplier={1.4}>
        {t('overview.lead.developing')}
      </AppText>
    </View>
  );
};

const countReportingHours = ({ reports, firstReport }: Story): number =>
  Math.max(
    1,
    Math.ceil((reports[0].publishedAt - firstReport.publishedAt) / HOUR_MS),
  );

/** The most prominent story, on the hero. */
export const LeadStory = ({ story }: { story: Story }) => {
  const { t } = useTranslation();
  const { formatEventTitle, formatLocation, formatTimeAgo } = useFormatters();
  const navigation = useAppNavigation();
  const { lead } = story;
  const age = useTimeLabel(lead.publishedAt, formatTimeAgo);
  const isDeveloping = useAppSelector(state =>
    selectDevelopingStoryIds(state).has(story.id),
  );
  const count = countPublishers(story);
  const publishers = t(
    `overview.lead.${isDeveloping ? 'publishersInHours' : 'publishers'}`,
    { count, hours: countReportingHours(story) },
  );

  return (
    <Touchable
      testID="lead-story"
      onPress={() => navigation.navigate('ItemDetail', { eventId: lead.id })}
      style={styles.story}
    >
      <View style={styles.overline}>
        {isDeveloping ? (
          <DevelopingBadge />
        ) : (
          <AppText variant="label" color="onHero">
            {t('overview.lead.topStory')}
          </AppText>
        )}
        <AppText variant="caption" color="onHeroSecondary">
          {count > 1 ? publishers : getPublisher(lead)}
        </AppText>
      </View>
      <AppText
        variant="section"
        color="onHero"
        numberOfLines={4}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {formatEventTitle(lead)}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary">
        {[formatLocation(lead), age].filter(Boolean).join(' · ')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  story: { gap: 6 },
  overline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: HUES.amber.onDark,
  },
  title: { fontSize: 20, lineHeight: 26 },
});
