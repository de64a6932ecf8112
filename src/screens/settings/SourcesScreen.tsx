import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { FigureRow } from '../../components/common/FigureRow';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Surface } from '../../components/common/Surface';
import { SOURCE_STATE_HUES } from '../../components/settings/sourceSymbols';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import { spacing } from '../../theme/metrics';
import type { SourceSectionId } from '../../types/sourceSummary.types';
import { PullToRefresh } from '../common/PullToRefresh';
import { ScreenLayout } from '../common/ScreenLayout';
import { LocalFeedSection } from './LocalFeedSection';
import { SourceSection } from './SourceSection';
import { useSourceCount } from './useSourceSummary';

const SECTION_IDS: readonly SourceSectionId[] = [
  'custom',
  'local',
  'world',
  'regional',
  'aggregator',
  'defense',
  'cyber',
  'hazard',
  'advisory',
  'market',
];

const SECTION_IDS_WITH_ATTENTION = ['attention', ...SECTION_IDS] as const;

const StateFigures = () => {
  const { t } = useTranslation();
  const allCounts = [
    ['ok', useSourceCount('ok')],
    ['retrying', useSourceCount('retrying')],
    ['stale', useSourceCount('stale')],
    ['failing', useSourceCount('failing')],
  ] as const;
  const counts = allCounts.filter(
    ([state, count]) => state !== 'retrying' || count > 0,
  );
  return (
    <Surface style={styles.figures}>
      <FigureRow
        figures={counts.map(([state, count]) => ({
          value: String(count),
          label: t(`settings.sources.figures.${state}`),
          color: count > 0 ? SOURCE_STATE_HUES[state] : 'secondaryText',
        }))}
      />
    </Surface>
  );
};

const RefreshButton = () => {
  const { t } = useTranslation();
  const { canRefresh, isRefreshing, refresh } = useManualRefresh();
  return (
    <IconButton
      icon="refresh"
      label={t('common.refresh')}
      isDisabled={!canRefresh || isRefreshing}
      onPress={refresh}
    />
  );
};

const ListFooter = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Surface>
        <ListRow
          title={t('settings.log.title')}
          subtitle={t('settings.log.summary')}
          symbol={{ icon: 'text-box-outline', hue: 'slate' }}
          onPress={() => navigation.navigate('Log')}
        />
      </Surface>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('settings.sources.legend')}
      </AppText>
    </>
  );
};

const renderSection = ({ item: sectionId }: { item: SourceSectionId }) =>
  sectionId === 'local' ? (
    <LocalFeedSection />
  ) : (
    <SourceSection sectionId={sectionId} />
  );

export const SourcesScreen = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sectionIds =
    useSourceCount('attention') > 0 ? SECTION_IDS_WITH_ATTENTION : SECTION_IDS;
  return (
    <ScreenLayout
      title={t('settings.sources.title')}
      actions={<RefreshButton />}
    >
      <FlatList
        testID="source-list"
        data={sectionIds}
        keyExtractor={sectionId => sectionId}
        renderItem={renderSection}
        initialNumToRender={sectionIds.indexOf('world') + 1}
        maxToRenderPerBatch={2}
        ListHeaderComponent={StateFigures}
        ListFooterComponent={ListFooter}
        ListFooterComponentStyle={styles.footer}
        refreshControl={<PullToRefresh />}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.lg + insets.bottom },
        ]}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  figures: { marginBottom: spacing.sm },
  footer: { gap: spacing.md },
});
