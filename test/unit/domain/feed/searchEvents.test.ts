import { searchEvents } from '../../../../src/domain/feed/searchEvents';
import { buildEvent } from '../../../builders';

const EVENT = buildEvent({
  title: 'M 6.4 earthquake (revised) shakes Côte d’Ivoire',
  summary: 'Port of Sao Tome closed. 地震 Повінь',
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
  ['an ideographic space', '地震\u3000port'],
  ['words from both title and summary', 'port earthquake'],
  ['part of a word', 'quake'],
  ['an unbalanced parenthesis', '(revised'],
  ['a blank query', '  '],
])('matches despite %s', (_description, query) => {
  expect(searchEvents([EVENT], query)).toEqual([EVENT]);
});

it.each([
  ['one absent word', 'earthquake volcano'],
  ['a wildcard', '.*'],
  ['a character class', '[a-z]'],
  ['a backslash', '\\'],
  ['text that spans title and summary', 'ivoireport'],
  ['a location that the text does not name', 'abidjan'],
])('does not match %s', (_description, query) => {
  expect(searchEvents([EVENT], query)).toEqual([]);
});
