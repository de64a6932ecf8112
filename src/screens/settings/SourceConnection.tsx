import { useTranslation } from 'react-i18next';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { RowGroup } from '../../components/common/RowGroup';
import { ValueRow } from '../../components/common/ValueRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { computeIntervalMs } from '../../domain/sources/sourceStatus';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import type { SourceSummary } from '../../types/sourceSummary.types';
import { MINUTE_MS } from '../../utils/time';
import { parseWebUrl } from '../../utils/url';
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
  const minutes = computeIntervalMs(definition, refreshMinutes) / MINUTE_MS;

  return (
    <LabeledGroup title={t('settings.sourceDetail.connection')}>
      <RowGroup>
        <ValueRow
          label={t('settings.sourceDetail.host')}
          value={parseWebUrl(definition.url)?.host ?? definition.url}
        />
        {definition.isCustom && (
          <ValueRow
            label={t('settings.sourceDetail.address')}
            value={definition.url}
          />
        )}
        <ValueRow
          label={t('settings.sourceDetail.interval')}
          value={t('common.time.minutes', { value: minutes })}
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
