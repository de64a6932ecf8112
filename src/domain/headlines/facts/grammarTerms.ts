import { createWordSet, type TermList } from '../text/termList';

/** Omitted from the symbols, so that "Army says it has just seized power" reads "army seized power". */
const FILLER_TERMS: TermList = `
  a, an, the, its, their, his, her, another, is, are, was, were, be, been, being, has, have, had
  just, now, also, already, reportedly, apparently, officially, formally, effectively, successfully
  completely, potentially, partly, partially, allegedly, suddenly, at least, more than, nearly
  almost, some, around, approximately, roughly, estimated, as many as
  say/says/said/claim/claims/confirms/announces/admits it/they, claim/claims/appears to have
  say/says/announce/announces on state/national tv/television/radio it/they
`;

/** Terms and the symbols that replace them. News omits articles, so one that opens a sentence stays as a cue. */
export const REWRITES: [TermList, string[]][] = [
  [FILLER_TERMS, []],
  [':/;/|/-', ['.']],
  [':/;/|/- the', ['.', 'the']],
];

/** A number's symbol is `#` and the first of these that it reaches. */
export const NUMBER_BANDS = [100_000, 1000, 100, 10, 2, 1, 0];

/** What stands between two symbols, from nothing to the end of a sentence. */
export const SEPARATIONS = {
  adjacent: 0,
  samePhrase: 1,
  sameClause: 2,
  acrossComma: 3,
  sameSentence: 4,
  sameTitle: 5,
};

export type Separation = keyof typeof SEPARATIONS;

const assignSeparation = (separation: Separation, words: string) =>
  [...createWordSet(words)].map(
    word => [word, SEPARATIONS[separation]] as const,
  );

/** The separation of the symbols on the two sides of a word. Any other word gives `samePhrase`. */
export const SEPARATIONS_BY_WORD: ReadonlyMap<string, number> = new Map([
  ...assignSeparation('samePhrase', 'and or'),
  ...assignSeparation(
    'sameClause',
    `in on at by from near off over during across outside inside into with for
    against triggers prompts sparks raises`,
  ),
  ...assignSeparation('acrossComma', ','),
  ...assignSeparation(
    'sameSentence',
    `as after amid despite following while when but among says say said leave
    leaves leaving`,
  ),
  ...assignSeparation('sameTitle', '. ?'),
]);

/** A count is never read across one of these, because it belongs to that word. */
export const COUNT_BOUNDARY_WORDS = createWordSet(`
  injured injuring injures injure wounded wounding wounds wound hurt hurts
  missing displaced displaces displacing killed kills kill killing dead die dies
  rescued rescues arrested arrests detained destroys destroying damages abduct
  abducts kidnap kidnaps sickens strands forces forcing evacuated flee protest
  trapped homeless march mourn attend gather carrying
`);

/** A number before one of these does not count people. */
export const UNIT_WORDS = createWordSet(`
  year years month months week weeks day days hour hours minutes km miles metre
  metres meter meters foot feet storey story floor magnitude % percent per dollars
  euros billion bn m drones missiles rockets strikes attacks homes houses
  buildings villages towns states provinces countries vehicle vehicles car cars
  jobs flights apps bills projects accounts files records animals birds cattle
  chickens cows dogs cats dolphins elephants fish horses koalas livestock pigs
  products reindeer wild stray bears wolves lions tigers deer camels poultry seals sheep trees whales
`);

/** A number after one of these is a model, grade, date, age, price or subtotal. */
export const DESIGNATOR_WORDS = createWordSet(`
  b c f il mi mig su tu boeing flight route highway covid category magnitude age
  aged january february april june july august september october november december
  jan feb aug sept oct nov dec $ including
`);
