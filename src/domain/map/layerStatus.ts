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
  /** False while a count of zero would mean "unknown". */
  hasData: boolean;
}

const hasAnswered = ({ status }: SourceHealth) => status.lastSuccessAt !== null;

/** Summarizes the sources of one layer by the worst state among them. */
export const computeLayerStatus = (
  layerSources: readonly SourceHealth[],
  pendingSourceIds: readonly string[],
): LayerStatus => {
  const enabledSources = layerSources.filter(source => source.isEnabled);
  const candidates: [LayerStatus['state'], SourceHealth[]][] = [
    ['failed', enabledSources.filter(source => source.status.lastError)],
    ['stale', enabledSources.filter(source => source.state === 'stale')],
    ['ok', enabledSources.filter(hasAnswered)],
    [
      'loading',
      enabledSources.filter(({ definition }) =>
        pendingSourceIds.includes(definition.id),
      ),
    ],
    ['empty', enabledSources],
  ];
  const isBundled = layerSources.length === 0;
  const [state, sources] = candidates.find(
    ([, matches]) => matches.length > 0,
  ) ?? [isBundled ? 'bundled' : 'disabled', []];
  const successTimes = sources.flatMap(
    ({ status }) => status.lastSuccessAt ?? [],
  );
  return {
    state,
    sources: sources.map(source => source.definition),
    isPartial: sources.length < enabledSources.length,
    updatedAt: successTimes.length > 0 ? Math.min(...successTimes) : null,
    hasData: isBundled || enabledSources.some(hasAnswered),
  };
};
