import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useTranslation } from '../../contexts/TranslationContext';
import { MAX_CUSTOM_FEED_COUNT } from '../../domain/sources/customFeedSchema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectCustomFeeds,
  selectSectionSourceIds,
} from '../../store/selectors/settingsSelectors';
import type { SourceSectionId } from '../../types/sourceSummary.types';
import { SourceStatusRow } from './SourceStatusRow';
import { useSourceSummary } from './useSourceSummary';

const SourceLink = memo(({ sourceId }: { sourceId: string }) => {
  const navigation = useAppNavigation();
  const source = useSourceSummary(sourceId);
  return (
    source && (
      <SourceStatusRow
        title={source.definition.name}
        source={source}
        onPress={() => navigation.navigate('SourceDetail', { sourceId })}
      />
    )
  );
});

const AddFeedRow = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feedCount = useAppSelector(selectCustomFeeds).length;
  const max = MAX_CUSTOM_FEED_COUNT;

  if (feedCount >= max) {
    return (
      <ListRow
        title={t('settings.addFeed.title')}
        titleColor="secondaryText"
        subtitle={t('settings.addFeed.errors.limitReached', { max })}
        symbol={{ icon: 'plus', hue: 'slate' }}
      />
    );
  }
  return (
    <ListRow
      title={t('settings.addFeed.title')}
      titleColor="accent"
      subtitle={
        feedCount === 0
          ? t('settings.addFeed.summary')
          : t('settings.addFeed.usage', { used: feedCount, max })
      }
      symbol={{ icon: 'plus', hue: 'blue' }}
      onPress={() => navigation.navigate('AddFeed')}
    />
  );
};

export const SourceSection = ({
  sectionId,
}: {
  sectionId: SourceSectionId;
}) => {
  const { t } = useTranslation();
  const sourceIds = useAppSelector(
    state => selectSectionSourceIds(state, sectionId),
    shallowEqual,
  );
  const isCustom = sectionId === 'custom';
  if (sourceIds.length === 0 && !isCustom) {
    return null;
  }
  return (
    <LabeledGroup title={t(`settings.sources.sections.${sectionId}`)}>
      <RowGroup>
        {sourceIds.map(sourceId => (
          <SourceLink key={sourceId} sourceId={sourceId} />
        ))}
        {isCustom && <AddFeedRow />}
      </RowGroup>
    </LabeledGroup>
  );
};
