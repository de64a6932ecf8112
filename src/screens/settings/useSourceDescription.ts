import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import { classifyHttpStatus } from '../../domain/sources/classifyHttpStatus';
import type { SourceFailure } from '../../types/sourceStatus.types';
import type { SourceSummary } from '../../types/sourceSummary.types';
import { SECOND_MS } from '../../utils/time';
import { useTimeLabel } from '../../hooks/useTimeLabel';

const describeFailure = (
  t: TFunction,
  { code, httpStatus }: SourceFailure,
  timeoutMs: number,
): string =>
  t(`settings.sources.errors.${classifyHttpStatus(httpStatus) ?? code}`, {
    seconds: timeoutMs / SECOND_MS,
  });

const describeRecords = (
  t: TFunction,
  { definition, recordCount, skippedCount }: SourceSummary,
): string => {
  const unit = definition.group === 'market' ? 'quotes' : 'records';
  const records = t(`settings.sources.${unit}`, { count: recordCount });
  return skippedCount > 0
    ? t('settings.sources.withSkipped', { records, count: skippedCount })
    : records;
};

/** Describes the outcome of a source's last request in one line. */
export const useSourceDescription = (source: SourceSummary): string => {
  const { t } = useTranslation();
  const { formatTime, formatTimeAgo, formatTimestamp } = useFormatters();
  const { displayState, lastError, lastSuccessAt, nextAttemptAt } = source;
  const successLabel = useTimeLabel(
    lastSuccessAt,
    lastError ? formatTimestamp : formatTimeAgo,
  );

  if (displayState === 'off') {
    return t('settings.sources.notContacted');
  }
  if (displayState === 'unchecked') {
    return t(`settings.sources.${source.isPending ? 'checking' : 'unchecked'}`);
  }
  if (!lastError) {
    const records = describeRecords(t, source);
    return t('settings.sources.withAge', { records, age: successLabel });
  }

  const error = describeFailure(t, lastError, source.definition.timeoutMs);
  if (lastError.code === 'rateLimited' && nextAttemptAt !== null) {
    const time = formatTime(nextAttemptAt);
    return t('settings.sources.withNextAttempt', { error, time });
  }
  return lastSuccessAt === null
    ? error
    : t('settings.sources.withLastSuccess', { error, time: successLabel });
};
