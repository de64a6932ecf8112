import type { Hue } from '../../theme/colors';
import { LAYER_SYMBOLS } from '../../theme/mapSymbols';
import { CATEGORY_SYMBOLS, type IconSymbol } from '../../theme/symbols';
import type {
  SourceDefinition,
  SourceGroup,
} from '../../types/sourceStatus.types';
import type {
  SourceDisplayState,
  SourceSummary,
} from '../../types/sourceSummary.types';

export const SOURCE_STATE_HUES: Record<SourceDisplayState, Hue> = {
  ok: 'green',
  partial: 'amber',
  retrying: 'amber',
  stale: 'amber',
  failing: 'red',
  standby: 'slate',
  unchecked: 'slate',
  off: 'slate',
};

export const SOURCE_GROUP_SYMBOLS: Record<SourceGroup, IconSymbol> = {
  world: { icon: 'newspaper-variant-outline', hue: 'blue' },
  regional: { icon: 'map-marker-radius-outline', hue: 'teal' },
  local: { icon: 'home-city-outline', hue: 'teal' },
  advisory: { icon: 'passport', hue: 'amber' },
  aggregator: { icon: 'earth', hue: 'blue' },
  defense: { icon: 'shield-star', hue: 'blue' },
  cyber: CATEGORY_SYMBOLS.cyber,
  custom: { icon: 'rss', hue: 'orange' },
  hazard: CATEGORY_SYMBOLS.disaster,
  market: { icon: 'chart-line', hue: 'green' },
};

const SYMBOLS_BY_SOURCE_ID: Partial<Record<string, IconSymbol>> = {
  // GDACS reports many kinds of disaster, of which only wildfires have a layer.
  gdacs: CATEGORY_SYMBOLS.disaster,
  portwatch: { icon: 'ferry', hue: 'teal' },
};

const getActiveSymbol = ({ id, layer, group }: SourceDefinition): IconSymbol =>
  SYMBOLS_BY_SOURCE_ID[id] ??
  (layer === null ? SOURCE_GROUP_SYMBOLS[group] : LAYER_SYMBOLS[layer]);

export const getSourceSymbol = ({
  definition,
  displayState,
}: SourceSummary): IconSymbol => {
  const symbol = getActiveSymbol(definition);
  return displayState === 'off' ? { ...symbol, hue: 'slate' } : symbol;
};
