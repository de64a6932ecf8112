import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BUNDLED_LAYERS_MONTH } from '../../config/mapLayers';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { LayerStatus } from '../../domain/map/layerStatus';
import { spacing } from '../../theme/metrics';
import { LAYER_SYMBOLS } from '../../theme/mapSymbols';
import type { MapLayer } from '../../types/map.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SwitchRow } from '../common/SwitchRow';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';

export const LAYER_WARNING_ICONS = {
  failed: 'alert-outline',
  stale: 'clock-outline',
} as const;

/** With less room, as with large text, the layer's name needs the width of the icon and the count. */
const MIN_FULL_ROW_WIDTH = 300;
const MAX_NAMED_SOURCE_COUNT = 2;

interface LayerRowProps {
  layer: MapLayer;
  status: LayerStatus;
  /** Null if it is unknown. */
  featureCount: number | null;
  isActive: boolean;
  now: number;
  onToggle(): void;
}

const useStatusText = (
  layer: MapLayer,
  status: LayerStatus,
  now: number,
): string => {
  const { t } = useTranslation();
  const { formatList, formatMonth, formatTimeAgo, formatTimestamp } =
    useFormatters();
  const { state, sources, isPartial, updatedAt } = status;

  const appendDataTime = (text: string) =>
    updatedAt === null
      ? text
      : `${text} · ${t('map.layers.dataFrom', { time: formatTimestamp(updatedAt, now) })}`;

  const formatSources = () =>
    sources.length > MAX_NAMED_SOURCE_COUNT
      ? t('map.layers.sourceCount', { value: sources.length })
      : formatList(sources.map(source => source.name));

  switch (state) {
    case 'bundled':
      return t(
        layer === 'pipelines' ? 'map.layers.schematic' : 'map.layers.reference',
        {
          month: formatMonth(BUNDLED_LAYERS_MONTH),
        },
      );
    case 'ok': {
      const names = new Set(
        sources.map(({ kind, name }) =>
          kind === 'event' ? t('map.layers.newsReports') : name,
        ),
      );
      const nameList = Array.from(names).join(t('common.listSeparator'));
      return `${nameList} · ${formatTimeAgo(updatedAt ?? now, now)}`;
    }
    case 'failed':
    case 'stale':
      return appendDataTime(
        isPartial
          ? t(`map.layers.${state}Sources`, { sources: formatSources() })
          : t(`map.layers.${state}`),
      );
    case 'loading':
      return t('common.loading');
    default:
      return t(`map.layers.${state}`);
  }
};

export const LayerRow = ({
  layer,
  status,
  featureCount,
  isActive,
  now,
  onToggle,
}: LayerRowProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const statusText = useStatusText(layer, status, now);
  const { state } = status;
  const hasWarning = state === 'failed' || state === 'stale';
  const isCountKnown = featureCount !== null;
  const countLabel = isCountKnown
    ? t('map.layers.count', { value: featureCount })
    : t('common.noData');
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = width / fontScale < MIN_FULL_ROW_WIDTH;

  return (
    <SwitchRow
      title={t(`common.layers.${layer}`)}
      symbol={hasLargeText ? undefined : LAYER_SYMBOLS[layer]}
      subtitle={
        <View style={styles.status}>
          {hasWarning && (
            <Icon
              name={LAYER_WARNING_ICONS[state]}
              size={15}
              color="amber"
              label={t('map.layers.warning')}
            />
          )}
          <AppText
            variant="caption"
            color={hasWarning ? 'amber' : 'secondaryText'}
            style={styles.statusText}
          >
            {hasLargeText ? `${countLabel} · ${statusText}` : statusText}
          </AppText>
        </View>
      }
      trailing={
        !hasLargeText && (
          <AppText
            variant="secondary"
            weight="semiBold"
            color="secondaryText"
            isNumeric
            aria-label={countLabel}
          >
            {isCountKnown ? formatNumber(featureCount) : UNKNOWN_FIGURE.value}
          </AppText>
        )
      }
      isOn={isActive}
      onToggle={onToggle}
    />
  );
};

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: spacing.xs },
  statusText: { flex: 1 },
});
