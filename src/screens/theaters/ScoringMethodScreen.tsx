import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { RowGroup } from '../../components/common/RowGroup';
import { DecayChart } from '../../components/theaters/DecayChart';
import { PostureBandTable } from '../../components/theaters/PostureBandTable';
import { useTranslation } from '../../contexts/TranslationContext';
import { spacing } from '../../theme/metrics';
import { CATEGORY_SYMBOLS, type IconSymbol } from '../../theme/symbols';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';

const TOPIC_SYMBOLS = {
  events: { icon: 'newspaper-variant-outline', hue: 'blue' },
  decay: { icon: 'timer-sand', hue: 'blue' },
  posture: { icon: 'sigma', hue: 'blue' },
  coverage: { icon: 'chart-donut', hue: 'slate' },
  trend: { icon: 'trending-up', hue: 'teal' },
  threatLevel: { icon: 'earth', hue: 'violet' },
  activeConflict: CATEGORY_SYMBOLS.conflict,
  limits: { icon: 'eye-off-outline', hue: 'amber' },
} satisfies Record<string, IconSymbol>;

interface TopicProps {
  name: keyof typeof TOPIC_SYMBOLS;
  children?: ReactNode;
}

const Topic = ({ name, children }: TopicProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.topic}>
      <View style={styles.heading}>
        <IconTile {...TOPIC_SYMBOLS[name]} />
        <AppText variant="headline" role="heading" style={styles.title}>
          {t(`theaters.method.${name}.title`)}
        </AppText>
      </View>
      <AppText color="secondaryText">
        {t(`theaters.method.${name}.text`)}
      </AppText>
      {children}
    </View>
  );
};

export const ScoringMethodScreen = () => {
  const { t } = useTranslation();
  const introduction = (
    <View style={styles.introduction}>
      <AppText variant="title" color="onHero" role="heading">
        {t('theaters.method.introTitle')}
      </AppText>
      <AppText color="onHeroSecondary">{t('theaters.method.intro')}</AppText>
    </View>
  );
  return (
    <ScreenLayout title={t('theaters.method.title')} isHero hidesOfflineBanner>
      <ScrollContent hero={introduction}>
        <RowGroup>
          <Topic name="events" />
          <Topic name="decay">
            <DecayChart />
          </Topic>
          <Topic name="posture">
            <PostureBandTable />
          </Topic>
        </RowGroup>
        <RowGroup>
          <Topic name="trend" />
          <Topic name="threatLevel" />
          <Topic name="activeConflict" />
        </RowGroup>
        <RowGroup>
          <Topic name="coverage" />
          <Topic name="limits" />
        </RowGroup>
      </ScrollContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  topic: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
