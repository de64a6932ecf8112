import type { ResolvedLocation } from '../../../types/geo.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import {
  createPhraseIndex,
  findPhrases,
  type PhraseMatch,
} from '../text/phraseIndex';

const createArea = (
  name: string,
  lat: number,
  lon: number,
): ResolvedLocation => ({
  name,
  lat,
  lon,
  countryCode: null,
  precision: 'region',
});

/** Keyed by term. Each point is nominal. */
const OPERATING_AREAS: Record<string, ResolvedLocation> = {
  'middle east, mideast, west asia, centcom, 5th fleet': createArea(
    'Middle East',
    26,
    52,
  ),
  gulf: createArea('Gulf', 27, 51.5),
  caribbean: createArea('Caribbean', 15, -73),
  'baltic+': createArea('Baltic', 57, 22),
  'eastern flank/europe': createArea('Eastern Europe', 51, 23),
  'arctic, high north': createArea('Arctic', 75, 15),
  'indo/western pacific': createArea('Western Pacific', 15, 140),
  'indian ocean': createArea('Indian Ocean', -5, 75),
  atlantic: createArea('Atlantic', 45, -30),
  pacific: createArea('Pacific', 15, -170),
  'latin/south america': createArea('Latin America', -10, -60),
  'southeast asia': createArea('Southeast Asia', 0, 110),
  europe: createArea('Europe', 50, 10),
};

const getAreaIndex = createLazyGetter(() =>
  createPhraseIndex(Object.entries(OPERATING_AREAS)),
);

export const findOperatingAreas = (
  words: readonly string[],
): PhraseMatch<ResolvedLocation>[] => findPhrases(getAreaIndex(), words);

/** An operating area can be the destination of a deployment, but is too large to locate an event. */
export const isOperatingArea = (location: ResolvedLocation): boolean =>
  Object.values(OPERATING_AREAS).includes(location);
