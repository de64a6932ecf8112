import { API_SOURCES } from '../../config/sources';
import type { Hue } from '../../theme/colors';
import {
  CATEGORY_SYMBOLS,
  LAYER_SYMBOLS,
  type IconSymbol,
} from '../../theme/symbols';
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
  retrying: 'amber',
  stale: 'amber',
  failing: 'red',
  unchecked: 'slate',
  off: 'slate',
};

const GROUP_SYMBOLS: Record<SourceGroup, IconSymbol> = {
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

const getActiveSymbol = ({ id, layer, group }: SourceDefinition): IconSymbol =>
  // GDACS reports many kinds of disaster, of which only wildfires have a layer.
  layer === null || id === API_SOURCES.gdacs.id
    ? GROUP_SYMBOLS[group]
    : LAYER_SYMBOLS[layer];

export const getSourceSymbol = ({
  definition,
  displayState,
}: SourceSummary): IconSymbol => {
  const symbol = getActiveSymbol(definition);
  return displayState === 'off' ? { ...symbol, hue: 'slate' } : symbol;
};
