import fc from 'fast-check';
import { searchEvents } from '../../../../src/domain/search/searchEvents';
import { buildEvent } from '../../../builders';
import { isMatch, searchTitles } from './searchTitles';

describe('plain words', () => {
  const event = buildEvent({
    title: 'M 6.4 earthquake (revised) shakes Côte d’Ivoire',
    summary: 'Port of Sao Tome closed. 3级地震 Повінь',
    locationName: 'Abidjan',
  });

  it.each([
    ['case', 'EARTHQUAKE'],
    ['case in another script', 'повінь'],
    ['a missing accent', 'cote'],
    ['an added accent', 'São Tomé'],
    ['a straight apostrophe', "d'ivoire"],
    ['word order', 'shakes earthquake'],
    ['extra spaces', '  earthquake \t shakes '],
    ['an ideographic space', '级地震\u3000port'],
    ['words from both title and summary', 'port earthquake'],
    ['a decimal point', '6.4'],
    ['an unbalanced parenthesis', '(revised'],
    ['a blank query', '  '],
  ])('match despite %s', (_description, query) => {
    expect(searchEvents([event], query)).toEqual([event]);
  });

  it.each([
    ['one absent word', 'earthquake volcano'],
    ['a wildcard', '.*'],
    ['a character class', '[a-z]'],
    ['a backslash', '\\'],
    ['a phrase that spans title and summary', '"ivoire port"'],
  ])('do not match %s', (_description, query) => {
    expect(searchEvents([event], query)).toEqual([]);
  });

  it.each([
    ['quake', 'Earthquake shakes the coast'],
    ['riot', 'Rioters burn a bus'],
    ['riot', 'Anti-riot police deploy'],
    ['prote', 'Protests spread'],
    ['cease-fire', 'Cease fire holds'],
  ])('"%s" matches part of "%s"', (query, title) => {
    expect(isMatch(query, title)).toBe(true);
  });

  it.each([
    ['riot', 'Patriot battery arrives'],
    ['war', 'Software flaw exploited'],
    ['nato', 'Senator arrested'],
  ])('the short word "%s" does not match inside "%s"', (query, title) => {
    expect(isMatch(query, title)).toBe(false);
  });
});

describe('a phrase', () => {
  it.each([
    '"port strike"',
    '“port strike”',
    '„port strike“',
    '« port strike »',
    '‘port strike’',
    "'port strike'",
  ])('%s matches only consecutive words', query => {
    expect(
      searchTitles(query, ['Port strike ends', 'Strike hits port']),
    ).toEqual(['Port strike ends']);
  });

  it('matches its plural', () => {
    expect(isMatch('"border clash"', 'Border clashes resume')).toBe(true);
  });

  it('does not match the start of a longer word', () => {
    expect(isMatch('"war"', 'Minister warns of floods')).toBe(false);
  });
});

describe('operators', () => {
  const titles = [
    'Drone in Sudan',
    'Drone in Chad',
    'Flood in Chad',
    'Drone in Red Sea',
  ];

  it.each([
    ['Sudan OR flood', ['Drone in Sudan', 'Flood in Chad']],
    ['sudan or flood', ['Drone in Sudan', 'Flood in Chad']],
    ['drone Sudan OR Chad', ['Drone in Sudan', 'Drone in Chad']],
    ['Sudan OR Red Sea', ['Drone in Sudan', 'Drone in Red Sea']],
    ['(Sudan OR Chad) AND flood', ['Flood in Chad']],
    ['Chad -flood', ['Drone in Chad']],
    ['Chad –flood', ['Drone in Chad']],
    ['-drone', ['Flood in Chad']],
    ['Chad -"drone in"', ['Flood in Chad']],
    ['drone -Red Sea -Chad', ['Drone in Sudan']],
  ])('%s finds %j', (query, expectedTitles) => {
    expect(searchTitles(query, titles)).toEqual(expectedTitles);
  });

  it.each([
    '"flood chad',
    'flood"',
    'flood OR',
    'OR flood',
    'flood -',
    'flood ""',
  ])('the malformed query %s is read as plain words', query => {
    expect(searchTitles(query, titles)).toEqual(['Flood in Chad']);
  });

  it.each([
    ['OR', 'Talks or war'],
    ['-', 'Cease-fire holds'],
    ['"', 'A "red line" is crossed'],
  ])('%s alone is literal text', (query, title) => {
    expect(searchTitles(query, [title, 'Dam bursts'])).toEqual([title]);
  });
});

it.each(['Erdbeben', 'séisme', 'terremoto', '地震'])(
  '"%s" finds a hazard by its translated title',
  query => {
    const hazard = { kind: 'earthquake' };

    expect(isMatch(query, 'M 5.1 earthquake', { hazard })).toBe(true);
  },
);

it('throws on no query', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.string({ maxLength: 3 }),
    fc.constantFrom(' ', '"', ' OR ', ' -', 'Red Sea', 'US'),
  );

  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(() => isMatch(fragments.join(''), 'Dam bursts')).not.toThrow();
    }),
  );
});
