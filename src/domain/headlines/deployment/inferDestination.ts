import type { ResolvedLocation } from '../../../types/geo.types';
import { COUNTRIES } from '../../geo/countries';
import { chooseLocation } from '../location/chooseLocation';
import type { Mention } from '../location/findMentions';
import { isLocative } from '../location/wordContext';
import type { ParsedText } from '../parseHeadline';
import { DOMESTIC_WORDS, GROUND_ASSETS, HOST_WORDS } from './deploymentTerms';
import type { Movement } from './findMovement';

const isSameCountry = (first: Mention, second: Mention): boolean =>
  first.location.countryCode === second.location.countryCode;

const isNeighbor = (first: Mention, second: Mention): boolean =>
  COUNTRIES.get(first.location.countryCode ?? '')?.neighborCodes.includes(
    second.location.countryCode ?? '',
  ) ?? false;

/** "Latvia welcomes Canadian tanks". */
const isHost = ({ end }: Mention, { words }: ParsedText): boolean =>
  HOST_WORDS.has(words[end]);

/** "Peru deploys army" and "Poland sends troops to Belarus border". */
const isDomesticMovement = (
  subject: Mention,
  { assetType, kind }: Movement,
  { words, mentions }: ParsedText,
): boolean =>
  words.some(word => DOMESTIC_WORDS.has(word))
    ? mentions.every(
        mention =>
          isSameCountry(subject, mention) || isNeighbor(subject, mention),
      )
    : kind === 'stationing' &&
      GROUND_ASSETS.has(assetType) &&
      mentions.every(mention => isSameCountry(subject, mention));

/** The unit is outside the named country, so the location keeps only its point. */
const toBorderLocation = ({ location }: Mention): ResolvedLocation => ({
  ...location,
  name: `${location.name} border`,
  countryCode: null,
  precision: 'region',
});

/** Returns the destination of a `clause` that names none with "to" or "in". */
export const inferDestination = (
  movement: Movement,
  clause: ParsedText,
  headlineMentions: readonly Mention[],
): ResolvedLocation | null => {
  const subject = clause.mentions.find(
    ({ start, kind }) => start === 0 && kind !== 'actor',
  );
  if (subject) {
    // "Italy sends troops after Milan riots".
    const locativeMention = headlineMentions.find(
      mention =>
        mention.start > 0 &&
        mention.location.precision !== 'country' &&
        isSameCountry(subject, mention) &&
        isLocative(mention),
    );
    if (locativeMention && GROUND_ASSETS.has(movement.assetType)) {
      return locativeMention.location;
    }
    if (
      isHost(subject, clause) ||
      isDomesticMovement(subject, movement, clause)
    ) {
      return chooseLocation([subject], clause.words);
    }
  }
  const border = clause.mentions.find(
    ({ following }) => following === 'border',
  );
  return border ? toBorderLocation(border) : null;
};
