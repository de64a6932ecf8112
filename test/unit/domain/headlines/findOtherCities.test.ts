import { analyzeHeadline } from '../../../../src/domain/headlines/analyzeHeadline';

// prettier-ignore
it.each([
  ['Missiles hit depots in Kharkiv and Odesa', 1],
  ['Curfew imposed in Lyon, Nice and Marseille after riots', 2],
  ['Attacks kill eight across Ukraine as drone hits flats in Vinnytsia', 1],
  ['Strike kills five in Kharkiv as envoy arrives in Kyiv', 0],
  ['Strike kills five in Kharkiv, Kyiv says', 0],
  ['Train from Lviv derails near Odesa', 0],
  ['Strike kills five in Kharkiv before talks in Geneva', 0],
])('finds in "%s" %i further cities', (title, expectedCount) => {
  expect(analyzeHeadline({ title, summary: '' }).otherCities).toHaveLength(expectedCount);
});
