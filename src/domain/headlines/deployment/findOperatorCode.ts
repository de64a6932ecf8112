import { isDateline, isGovernment } from '../location/chooseLocation';
import type { Mention } from '../location/findMentions';
import { isLocative } from '../location/wordContext';
import type { ParsedText } from '../parseHeadline';
import { HOST_WORDS, OPERATOR_CODES_BY_WORD } from './deploymentTerms';
import type { Movement } from './findMovement';

interface Party {
  code: string;
  start: number;
}

const canBeOperator = (mention: Mention, words: readonly string[]): boolean => {
  const { kind, start, end, following } = mention;
  if (following === 'affiliation' || following === 'border') {
    return false;
  }
  if (kind === 'demonym') {
    return following !== 'scene';
  }
  return (
    (kind === 'country' || kind === 'actor' || isGovernment(mention)) &&
    (start === 0 || !isLocative(mention)) &&
    words[start - 1] !== 'with' &&
    !isDateline(mention, words) &&
    !HOST_WORDS.has(words[end])
  );
};

const findParties = ({ words, mentions }: ParsedText): Party[] =>
  words.flatMap((word, start) => {
    const mention = mentions.find(other => other.start === start);
    const code =
      mention && canBeOperator(mention, words)
        ? mention.location.countryCode
        : OPERATOR_CODES_BY_WORD.get(word);
    return code ? { code, start } : [];
  });

/**
 * Returns the last party before the asset ("Latvia welcomes Canadian tanks",
 * "China sends warships"), or else before its verb ("Troops from Kenya arrive").
 */
export const findOperatorCode = (
  { assetStart, verbStart }: Movement,
  clause: ParsedText,
): string | null => {
  const parties = findParties(clause).reverse();
  const operator =
    parties.find(({ start }) => start <= assetStart) ??
    parties.find(({ start }) => start < verbStart);
  return operator?.code ?? null;
};
