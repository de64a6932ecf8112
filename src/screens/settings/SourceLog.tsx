import { LabeledGroup } from '../../components/common/GroupLabel';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLogEntries } from '../../store/selectors/settingsSelectors';
import { LogRow } from './LogRow';

export const SourceLog = ({ sourceId }: { sourceId: string }) => {
  const { t } = useTranslation();
  const entries = useAppSelector(selectLogEntries).filter(
    ({ scope }) => scope === sourceId,
  );
  return (
    <LabeledGroup title={t('settings.log.title')}>
      <RowGroup>
        {entries.map(entry => (
          <LogRow key={entry.message} entry={entry} />
        ))}
        {entries.length === 0 && (
          <ListRow
            title={t('settings.sourceDetail.emptyLog')}
            titleColor="secondaryText"
          />
        )}
      </RowGroup>
    </LabeledGroup>
  );
};
