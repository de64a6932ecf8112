const toCodeSet = (countryCodes: string): ReadonlySet<string | null> =>
  new Set(countryCodes.split(' '));

/** Countries on whose territory a war or an insurgency is being fought. */
export const WAR_ZONE_COUNTRIES = toCodeSet(
  'AF BF CD CF ET HT IQ IR LB LY ML MM MZ NE NG PK PS SD SO SS SY UA YE',
);

/** War zones of which most international news is about the war. */
export const MAJOR_WAR_COUNTRIES = toCodeSet('PS SD UA YE');

/** Other parties to a war or a military standoff. */
export const BELLIGERENT_COUNTRIES = toCodeSet('CU ER IL KP RU SA TW VE');

/** A headline that names both countries is usually about a war, even without a word of it. */
export const WAR_NEWS_PAIRS = [
  ['RU', 'UA'],
  ['US', 'UA'],
  ['SA', 'YE'],
];

/** Pairs in which one country strikes in the other, or both do, every few days. */
const WARRING_PAIRS = toCodeSet(
  'RU-UA IL-PS IL-LB IL-SY IL-YE SA-YE US-SO TR-IQ',
);

export const areAtWar = (
  firstCode?: string | null,
  secondCode?: string | null,
): boolean =>
  WARRING_PAIRS.has(`${firstCode}-${secondCode}`) ||
  WARRING_PAIRS.has(`${secondCode}-${firstCode}`);
