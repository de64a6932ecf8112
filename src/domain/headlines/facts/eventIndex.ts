import { createLazyGetter } from '../../../utils/createLazyGetter';
import { createPhraseIndex } from '../text/phraseIndex';
import type { TermList } from '../text/termList';
import type { EventPattern, EventRule } from './events/eventRule';
import { EVENT_RULES, FICTION_TERMS } from './events/eventRules';

/** A distinct term list of `EVENT_RULES`, with the patterns to try when a title has one of its terms. */
export interface Part {
  id: number;
  patterns: IndexedPattern[];
}

export interface IndexedPattern extends Omit<EventPattern, 'parts'> {
  rule: EventRule;
  parts: Part[];
  requiredParts: Part[];
  excludedParts: Part[];
}

/** Most titles have a name or a number, so a pattern is listed under a part without one. */
const pickKeyPart = (parts: TermList[]): TermList =>
  parts.find(terms => !terms.includes('@') && !terms.includes('#')) ??
  parts[parts.length - 1];

export const getEventIndex = createLazyGetter(() => {
  const partsByTerms = new Map<TermList, Part>();
  const toPart = (terms: TermList): Part => {
    const part = partsByTerms.get(terms) ?? {
      id: partsByTerms.size,
      patterns: [],
    };
    partsByTerms.set(terms, part);
    return part;
  };
  EVENT_RULES.forEach(rule => {
    const { patterns, requires, excludes = '' } = rule;
    const contextParts = requires ? [toPart(requires)] : [];
    const excludedParts = [FICTION_TERMS, excludes].map(toPart);
    patterns.forEach(pattern => {
      const parts = pattern.parts.map(toPart);
      const keyPart = toPart(pickKeyPart(pattern.parts));
      keyPart.patterns.push({
        ...pattern,
        rule,
        parts,
        requiredParts: contextParts
          .concat(parts)
          .filter(part => part !== keyPart),
        excludedParts,
      });
    });
  });
  return {
    phraseIndex: createPhraseIndex([...partsByTerms]),
    partCount: partsByTerms.size,
  };
});
