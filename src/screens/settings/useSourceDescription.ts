import type { TFunction } from 'i18next';
import { findBuiltInSource } from '../../config/sources';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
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
  {
    definition,
    recordCount,
    keptCount = recordCount,
    skippedCount,
  }: SourceSummary,
): string => {
  const unit = definition.kind === 'market' ? 'quotes' : 'records';
  const parts = [
    t(`settings.sources.${unit}`, { count: recordCount }),
    keptCount < recordCount && t('settings.sources.kept', { count: keptCount }),
    skippedCount > 0 && t('settings.sources.skipped', { count: skippedCount }),
  ];
  return parts.filter(Boolean).join(t('common.listSeparator'));
};

/** Describes the outcome of a source's last request in one line. */
export const useSourceDescription = (source: SourceSummary): string => {
  const { t } = useTranslation();
  const { formatTime, formatTimeAgo, formatTimestamp } = useFormatters();
  const { definition, displayState, lastError, lastSuccessAt, nextAttemptAt } =
    source;
  const successLabel = useTimeLabel(
    lastSuccessAt,
    lastError ? formatTimestamp : formatTimeAgo,
  );

  if (displayState === 'off') {
    return t('settings.sources.notContacted');
  }
  if (displayState === 'standby') {
    const primary = findBuiltInSource(definition.fallbackForSourceId ?? '');
    return t('settings.sources.fallback', { name: primary?.name });
  }
  if (displayState === 'partial' && source.partialError) {
    const error = describeFailure(t, source.partialError, definition.timeoutMs);
    return t('settings.sources.withPartialData', { error });
  }
  if (displayState === 'unchecked') {
    return t(`settings.sources.${source.isPending ? 'checking' : 'unchecked'}`);
  }
  if (!lastError) {
    const records = describeRecords(t, source);
    return t('settings.sources.withAge', { records, age: successLabel });
  }

  const error = describeFailure(t, lastError, definition.timeoutMs);
  if (lastError.code === 'rateLimited' && nextAttemptAt !== null) {
    const time = formatTime(nextAttemptAt);
    return t('settings.sources.withNextAttempt', { error, time });
  }
  return lastSuccessAt === null
    ? error
    : t('settings.sources.withLastSuccess', { error, time: successLabel });
};
