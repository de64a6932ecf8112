import { LabeledGroup } from '../../components/common/GroupLabel';
import { RowGroup } from '../../components/common/RowGroup';
import { ValueRow } from '../../components/common/ValueRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { computeIntervalMs } from '../../domain/sources/sourceStatus';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import type { SourceSummary } from '../../types/sourceSummary.types';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { getHost } from '../../utils/url';
import { usePreference } from './usePreference';

const TimeRow = ({ label, time }: { label: string; time: number | null }) => {
  const { t } = useTranslation();
  const timeLabel = useTimeLabel(time, useFormatters().formatTimestamp);
  return (
    <ValueRow
      label={label}
      value={timeLabel || t('settings.sourceDetail.never')}
    />
  );
};

export const SourceConnection = ({ source }: { source: SourceSummary }) => {
  const { t } = useTranslation();
  const [refreshMinutes] = usePreference('refreshMinutes');
  const { definition } = source;
  const intervalMs = computeIntervalMs(definition, refreshMinutes);
  const intervalLabel =
    intervalMs > HOUR_MS
      ? t('common.time.hours', { value: intervalMs / HOUR_MS })
      : t('common.time.minutes', { value: intervalMs / MINUTE_MS });

  return (
    <LabeledGroup title={t('settings.sourceDetail.connection')}>
      <RowGroup>
        <ValueRow
          label={t('settings.sourceDetail.host')}
          value={getHost(definition.url)}
        />
        {definition.isCustom && (
          <ValueRow
            label={t('settings.sourceDetail.address')}
            value={definition.url}
          />
        )}
        <ValueRow
          label={t('settings.sourceDetail.interval')}
          value={intervalLabel}
        />
        <TimeRow
          label={t('settings.sourceDetail.lastSuccess')}
          time={source.lastSuccessAt}
        />
        {source.lastError && (
          <TimeRow
            label={t('settings.sourceDetail.lastAttempt')}
            time={source.lastAttemptAt}
          />
        )}
        {source.consecutiveErrorCount > 0 && (
          <ValueRow
            label={t('settings.sourceDetail.errorCount')}
            value={String(source.consecutiveErrorCount)}
          />
        )}
        {source.nextAttemptAt !== null && (
          <TimeRow
            label={t('settings.sourceDetail.nextAttempt')}
            time={source.nextAttemptAt}
          />
        )}
      </RowGroup>
    </LabeledGroup>
  );
};
