import { max, min } from 'd3-array';
import type { MapLayer } from '../../types/map.types';
import type {
  SourceDefinition,
  SourceHealth,
} from '../../types/sourceStatus.types';

export interface LayerStatus {
  state:
    'bundled' | 'disabled' | 'loading' | 'empty' | 'failed' | 'stale' | 'ok';
  /** The enabled sources that `state` describes. */
  sources: SourceDefinition[];
  /** True if the layer has other enabled sources too. */
  isPartial: boolean;
  /** The oldest last success among `sources`. */
  updatedAt: number | null;
  /** True if at least half of the requested sources are up to date. Otherwise a count of zero means "unknown". */
  isCurrent: boolean;
  /** The time up to which a layer that is not current has data. Null if it is current or has none. */
  dataEndedAt: number | null;
}

/** Every news source without a layer of its own supplies incidents. */
export const getSourceLayer = ({
  kind,
  layer,
}: SourceDefinition): MapLayer | null =>
  layer ?? (kind === 'event' ? 'incidents' : null);

const getLastSuccessAt = ({ status }: SourceHealth) => status.lastSuccessAt;

/** Summarizes the sources of one layer by the worst state among them. */
export const computeLayerStatus = (
  layerSources: readonly SourceHealth[],
  pendingSourceIds: readonly string[],
): LayerStatus => {
  const isBundled = layerSources.length === 0;
  const enabledSources = layerSources.filter(source => source.isEnabled);
  const currentSources = enabledSources.filter(({ state }) => state === 'ok');
  const outdatedSources = enabledSources.filter(
    ({ state }) => state !== 'ok' && state !== null,
  );
  const isCurrent =
    isBundled || currentSources.length >= Math.max(outdatedSources.length, 1);
  const loadingSources = enabledSources.filter(
    ({ definition, status }) =>
      pendingSourceIds.includes(definition.id) && !status.lastError,
  );

  const candidates: [LayerStatus['state'], SourceHealth[]][] = [
    ['loading', isCurrent ? [] : loadingSources],
    [
      'failed',
      enabledSources.filter(
        ({ status }) => status.lastError ?? status.partialError,
      ),
    ],
    ['stale', outdatedSources],
    ['ok', currentSources],
    ['empty', enabledSources],
  ];
  const [state, sources] = candidates.find(
    ([, matches]) => matches.length > 0,
  ) ?? [isBundled ? 'bundled' : 'disabled', []];
  return {
    state,
    sources: sources.map(source => source.definition),
    isPartial: sources.length < enabledSources.length,
    updatedAt: min(sources, getLastSuccessAt) ?? null,
    isCurrent,
    dataEndedAt: isCurrent
      ? null
      : (max(outdatedSources, getLastSuccessAt) ?? null),
  };
};
