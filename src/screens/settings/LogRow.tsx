import { memo } from 'react';
import { LogEntryRow } from '../../components/settings/LogEntryRow';
import { APP_NAME } from '../../config/appInfo';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectSourceHealth } from '../../store/selectors/sourceSelectors';
import type { LogEntry } from '../../types/sourceStatus.types';

interface LogRowProps {
  entry: LogEntry;
  showsScope?: boolean;
}

export const LogRow = memo(({ entry, showsScope }: LogRowProps) => {
  const { formatTimestamp } = useFormatters();
  const timeLabel = useTimeLabel(entry.loggedAt, formatTimestamp);
  const scopeName = useAppSelector(
    state =>
      selectSourceHealth(state, entry.scope)?.definition.name ?? APP_NAME,
  );
  return (
    <LogEntryRow
      entry={entry}
      timeLabel={timeLabel}
      scopeName={showsScope ? scopeName : undefined}
    />
  );
});
