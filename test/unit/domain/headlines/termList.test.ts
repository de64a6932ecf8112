import {
  findPhrases,
  indexTermLists,
} from '../../../../src/domain/headlines/text/phraseIndex';
import { expandTermList } from '../../../../src/domain/headlines/text/termList';

describe('expandTermList', () => {
  it.each([
    ['truce, armistice\n  siege', ['truce', 'armistice', 'siege']],
    ['refinery+', ['refinery', 'refineries']],
    ['clash*', ['clash', 'clashes', 'clashed', 'clashing']],
    ['seize*', ['seize', 'seizes', 'seized', 'seizing']],
    ['rally*', ['rally', 'rallies', 'rallied', 'rallying']],
    ['car/truck bomb+', ['car bomb', 'car bombs', 'truck bomb', 'truck bombs']],
  ])('expands %j', (termList, expected) => {
    expect(expandTermList(termList)).toEqual(expected);
  });
});

describe('findPhrases', () => {
  const index = indexTermLists({ short: 'war', long: 'war of words' });

  it('prefers the longest phrase', () => {
    expect(findPhrases(index, ['a', 'war', 'of', 'words'])).toEqual([
      { value: 'long', start: 1, end: 4 },
    ]);
  });

  it('falls back to a shorter phrase when a longer one is incomplete', () => {
    expect(findPhrases(index, ['war', 'of'])).toEqual([
      { value: 'short', start: 0, end: 1 },
    ]);
  });
});
