import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { Section } from '../../components/common/Section';
import { useAppTheme, useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { groupByCountry } from '../../domain/brief/groupByCountry';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBriefCoverage } from '../../store/selectors/briefPeriodSelectors';
import { selectBrief } from '../../store/selectors/briefSelectors';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import type { Brief, BriefPeriodName } from '../../types/brief.types';
import { DeferredContent } from '../common/DeferredContent';
import { PullToRefresh } from '../common/PullToRefresh';
import { CoverageNotice } from '../coverage/CoverageNotice';
import { KeyIndicators } from '../markets/KeyIndicators';
import { BriefHero } from './BriefHero';
import { PostureChanges } from './PostureChanges';
import { SearchMatches } from './SearchMatches';
import { CountryStories, NoStories, TopStories } from './StorySections';
import { WatchedLocationSection } from './WatchedLocationSection';

const SECTIONS_PER_BATCH = 2;

interface PeriodProps {
  periodName: BriefPeriodName;
}

const PeriodNotice = ({ periodName }: PeriodProps) => {
  const styles = useThemedStyles(createStyles);
  const coverage = useAppSelector(
    state => selectBriefCoverage(state, periodName),
    shallowEqual,
  );
  return (
    coverage.isProvisional && (
      <View style={styles.section}>
        <CoverageNotice coverage={coverage} />
      </View>
    )
  );
};

const ClosingSections = ({ periodName }: PeriodProps) => {
  const { t } = useTranslation();
  return (
    <DeferredContent>
      <PostureChanges periodName={periodName} />
      <SearchMatches periodName={periodName} />
      <Section title={t('common.tabs.Markets')}>
        <KeyIndicators hidesEmptyPinnedArea />
      </Section>
    </DeferredContent>
  );
};

/** Returns one keyed element for each section of stories, in the brief's order. */
const useStorySections = (
  brief: Brief,
  periodName: BriefPeriodName,
): ReactElement[] => {
  const [areOthersVisible, setAreOthersVisible] = useState(false);
  const { storyCount, watchedSections, topStories, otherStories } = brief;
  const countryGroups = useMemo(
    () => (areOthersVisible ? groupByCountry(otherStories) : []),
    [areOthersVisible, otherStories],
  );
  return [
    storyCount === 0 && <NoStories key="empty" periodName={periodName} />,
    ...watchedSections.map(section => (
      <WatchedLocationSection key={section.location.id} {...section} />
    )),
    topStories.length + otherStories.length > 0 && (
      <TopStories
        key="top"
        brief={brief}
        areOthersVisible={areOthersVisible}
        onToggleOthers={() => setAreOthersVisible(!areOthersVisible)}
      />
    ),
    ...countryGroups.map(group => (
      <CountryStories key={group.countryCode} group={group} />
    )),
  ].filter(section => section !== false);
};

interface BriefListProps extends PeriodProps {
  onSelectPeriod(periodName: BriefPeriodName): void;
}

/** The whole brief. It is virtualized, since a week has a section for most countries. */
export const BriefList = ({ periodName, onSelectPeriod }: BriefListProps) => {
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const brief = useAppSelector(state => selectBrief(state, periodName));
  const sections = useStorySections(brief, periodName);
  return (
    <View style={styles.container}>
      <View style={styles.overscrollArea} />
      <FlatList
        data={sections}
        renderItem={({ item }) => <View style={styles.section}>{item}</View>}
        initialNumToRender={SECTIONS_PER_BATCH}
        maxToRenderPerBatch={SECTIONS_PER_BATCH}
        ListHeaderComponent={
          <>
            <BriefHero
              brief={brief}
              periodName={periodName}
              onSelectPeriod={onSelectPeriod}
            />
            <PeriodNotice periodName={periodName} />
          </>
        }
        ListFooterComponent={<ClosingSections periodName={periodName} />}
        ListFooterComponentStyle={styles.section}
        refreshControl={<PullToRefresh tintColor={colors.onHero} />}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.lg + insets.bottom },
        ]}
      />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    // iOS reveals this area when the reader pulls past the top.
    overscrollArea: {
      position: 'absolute',
      top: -1,
      width: '100%',
      height: '50%',
      backgroundColor: colors.hero,
    },
    content: { flexGrow: 1, backgroundColor: colors.background },
    section: {
      gap: spacing.md,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
    },
  });
