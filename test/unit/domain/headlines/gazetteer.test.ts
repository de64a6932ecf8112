import gazetteer from '../../../../src/assets/geo/gazetteer.json';
import {
  findToponyms,
  getSpellings,
} from '../../../../src/domain/headlines/location/gazetteer';
import { STATE_QUALIFIERS } from '../../../../src/domain/headlines/location/stateQualifiers';
import { toPhrase } from '../../../../src/domain/headlines/text/tokenize';

describe('findToponyms', () => {
  it.each([
    ['kiev', 'Kyiv'],
    ['München', 'Munich'],
    ['北京', 'Beijing'],
    ['St. Thomas', 'St Thomas'],
  ])('finds "%s" as %s', (text, expected) => {
    expect(findToponyms(text)[0].location.name).toBe(expected);
  });

  it('finds nothing for the first word of a name', () => {
    expect(findToponyms('Buenos')).toEqual([]);
  });

  it('puts Okinawa on its main island', () => {
    expect(findToponyms('Okinawa')[0].location).toMatchObject({
      lat: 26.35,
      lon: 127.77,
    });
  });

  it('finds a state for each qualifier', () => {
    const unknownNames = Object.keys(STATE_QUALIFIERS).filter(name =>
      findToponyms(name).every(({ stateCode }) => !stateCode),
    );

    expect(unknownNames).toEqual([]);
  });
});

it('lists the English spellings of a toponym', () => {
  expect(getSpellings({ name: 'Kyiv', countryCode: 'UA' })).toEqual([
    'kyiv',
    'kiev',
  ]);
});

it('has only phrases that the current tokenizer produces', () => {
  expect(
    gazetteer.phrases.filter(
      phrase => toPhrase(phrase.replace(" 's", "'s")) !== phrase,
    ),
  ).toEqual([]);
});
