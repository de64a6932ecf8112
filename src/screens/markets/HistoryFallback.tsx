import { Footnote } from '../../components/common/Footnote';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { TextButton } from '../../components/common/TextButton';
import { ChartMessage } from '../../components/markets/ChartMessage';
import { CHART_HEIGHT } from '../../components/markets/TimeChart';
import { useTranslation } from '../../contexts/TranslationContext';
import type { HistoryStatus } from '../../store/selectors/marketSelectors';
import type { IconName } from '../../theme/symbols';

const FAILURE_ICONS = {
  disabled: 'toggle-switch-off-outline',
  offline: 'cloud-off-outline',
  rateLimited: 'timer-sand',
  failed: 'alert-circle-outline',
} satisfies Partial<Record<HistoryStatus, IconName>>;

const isFailure = (
  status: HistoryStatus,
): status is keyof typeof FAILURE_ICONS => status in FAILURE_ICONS;

interface HistoryStatusProps {
  status: HistoryStatus;
  sourceName: string;
  onRetry(): void;
}

/** Replaces a chart that has no series. */
export const HistoryFallback = ({
  status,
  sourceName,
  onRetry,
}: HistoryStatusProps) => {
  const { t } = useTranslation();
  if (isFailure(status)) {
    return (
      <ChartMessage
        symbol={{ icon: FAILURE_ICONS[status], hue: 'amber' }}
        title={t('markets.history.unavailable')}
        message={t(`markets.failureReasons.${status}`, { source: sourceName })}
        onRetry={status === 'failed' ? onRetry : undefined}
      />
    );
  }
  return status === 'current' ? (
    <ChartMessage
      symbol={{ icon: 'chart-line-variant', hue: 'slate' }}
      title={t('markets.history.empty')}
      message={t('markets.history.tooFewPrices', { source: sourceName })}
    />
  ) : (
    <Skeleton>
      <SkeletonBlock height={CHART_HEIGHT} />
    </Skeleton>
  );
};

/** Accompanies a cached series that could not be updated. */
export const OutdatedHistoryNote = ({
  status,
  sourceName,
  onRetry,
}: HistoryStatusProps) => {
  const { t } = useTranslation();
  if (!isFailure(status)) {
    return null;
  }
  const explanation = t(`markets.failureReasons.${status}`, {
    source: sourceName,
  });
  return (
    <>
      <Footnote
        icon="clock-outline"
        text={t('markets.history.outdated', { explanation })}
      />
      {status === 'failed' && (
        <TextButton label={t('common.retry')} onPress={onRetry} />
      )}
    </>
  );
};
