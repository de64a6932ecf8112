import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { FigureRow } from '../../components/common/FigureRow';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Surface } from '../../components/common/Surface';
import { SOURCE_STATE_HUES } from '../../components/settings/sourceSymbols';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import { spacing } from '../../theme/metrics';
import type { SourceSectionId } from '../../types/sourceSummary.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { SourceSection } from './SourceSection';
import { useSourceCount } from './useSourceSummary';

const SECTION_IDS: readonly SourceSectionId[] = [
  'attention',
  'custom',
  'hazard',
  'market',
  'world',
  'aggregator',
  'regional',
  'defense',
  'cyber',
];

const StateFigures = () => {
  const { t } = useTranslation();
  const counts = [
    ['ok', useSourceCount('ok')],
    ['stale', useSourceCount('stale')],
    ['failing', useSourceCount('failing')],
  ] as const;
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

export const SourcesScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      title={t('settings.sources.title')}
      actions={<RefreshButton />}
    >
      <ScrollContent isRefreshable>
        <StateFigures />
        {SECTION_IDS.map(sectionId => (
          <SourceSection key={sectionId} sectionId={sectionId} />
        ))}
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
      </ScrollContent>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({ figures: { marginBottom: spacing.sm } });
