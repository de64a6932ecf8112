import { useState } from 'react';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { RowGroup } from '../../components/common/RowGroup';
import { ExpandRow } from '../../components/events/ExpandRow';
import { ParagraphRow } from '../../components/settings/ParagraphRow';
import { SOURCE_GROUP_SYMBOLS } from '../../components/settings/sourceSymbols';
import { LOCAL_FEED_SOURCES } from '../../config/sources';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEnabledSourceIds } from '../../store/selectors/sourceSelectors';
import { LocalFeedRow } from './LocalFeedRow';

export const LocalFeedSection = () => {
  const { t } = useTranslation();
  const enabledIds = useAppSelector(selectEnabledSourceIds);
  // A row stays when its feed is switched off, so that it can be switched on again.
  const [initiallyEnabledIds] = useState(enabledIds);
  const [isExpanded, setIsExpanded] = useState(false);
  const feedIds = LOCAL_FEED_SOURCES.map(({ id }) => id);
  const visibleIds = feedIds.filter(
    id => isExpanded || enabledIds.has(id) || initiallyEnabledIds.has(id),
  );
  const total = feedIds.length;
  const used = feedIds.filter(id => enabledIds.has(id)).length;

  return (
    <LabeledGroup
      title={t('settings.sources.sections.local')}
      detail={t('settings.sources.local.usage', { used, total })}
    >
      <RowGroup>
        <ParagraphRow
          title={t('settings.sources.local.title')}
          message={t('settings.sources.local.message')}
          symbol={SOURCE_GROUP_SYMBOLS.local}
        />
        {visibleIds.map(sourceId => (
          <LocalFeedRow key={sourceId} sourceId={sourceId} />
        ))}
        <ExpandRow
          label={
            isExpanded
              ? t('settings.sources.local.collapse')
              : t('settings.sources.local.expand', { total })
          }
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
    </LabeledGroup>
  );
};
