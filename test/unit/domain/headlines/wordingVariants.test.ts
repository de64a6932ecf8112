import { analyzeHeadline } from '../../../../src/domain/headlines/analyzeHeadline';

it.each([
  ['Tornado hits Lebanon, Pa.', 'US'],
  ['Tornado hits Cambridge, Mass., killing two', 'US'],
  ['Tornado hits Rome, New York', 'US'],
  ['Tornado hits Lebanon, Tennessee and kills three', 'US'],
  ['Bushfire near Perth, WA', 'AU'],
  ['Unrest in Lebanon, Mass Protests Spread', 'LB'],
])('locates "%s" in %s', (title, expectedCode) => {
  expect(analyzeHeadline({ title, summary: '' }).location.countryCode).toBe(
    expectedCode,
  );
});

it.each([
  ['Combats en RDC', 'fr', 'CD'],
  ['Proteste in den USA', 'de', 'US'],
])('locates "%s" in the language %s in %s', (title, language, expectedCode) => {
  expect(
    analyzeHeadline({ title, summary: '', language }).location.countryCode,
  ).toBe(expectedCode);
});

it.each([
  ['Reports of 40 killed in Borno ambush denied by army', 2],
  ['Reports of 30 dead in Cairo bombing are false, officials say', 2],
  ['Explosion in Tehran, cause unknown', 3],
  ['Thousands trapped under rubble after Padang quake', 5],
  ['Rebels take control of Bangui', 5],
])('rates "%s" %i', (title, expectedSeverity) => {
  expect(analyzeHeadline({ title, summary: '' }).severity).toBe(
    expectedSeverity,
  );
});

// prettier-ignore
it.each([
  ['Mine floods in Peru, 31 dead so far', 31],
  ['Twelve people known to have died in Lagos market fire', 12],
  ['400 killed so far this year in Haiti gang violence', null],
  ['Blizzard kills 900 sheep in Mongolia', null],
])('reads in "%s" a death count of %s', (title, expectedCount) => {
  expect(analyzeHeadline({ title, summary: '' }).deathCount).toBe(expectedCount);
});
