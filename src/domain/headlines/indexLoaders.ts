import { getEvidenceIndex } from './category/findEvidence';
import { getAssetIndex, getMovementIndex } from './deployment/findMovement';
import { getEventIndex } from './facts/eventIndex';
import { getFactIndex } from './facts/extractFacts';
import { getRowsByPhrase } from './location/gazetteer';
import { getCountryIndex } from './location/toponymIndex';

/**
 * Each builds one index of the analysis on its first call. A caller that yields
 * between them keeps the first `analyzeHeadline` call from building them all in one task.
 */
export const HEADLINE_INDEX_LOADERS: readonly (() => unknown)[] = [
  getRowsByPhrase,
  getCountryIndex,
  getFactIndex,
  getEventIndex,
  getEvidenceIndex,
  getAssetIndex,
  getMovementIndex,
];
