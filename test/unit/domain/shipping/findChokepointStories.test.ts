import { findChokepointStories } from '../../../../src/domain/shipping/findChokepointStories';
import { buildStory } from '../../../builders';

const findHormuzStories = (overrides: Parameters<typeof buildStory>[0]) =>
  findChokepointStories([buildStory(overrides)], 'chokepoint6');

it.each([
  ['names the strait', { title: 'Envoys discuss Hormuz escort plan' }],
  ['lies on its approaches', { locationName: 'Gulf of Oman' }],
  [
    'is about ships on its coast',
    { title: 'Two tankers seized', countryCode: 'IR' },
  ],
])('includes a story that %s', (_, overrides) => {
  expect(findHormuzStories(overrides)).toHaveLength(1);
});

it.each([
  [
    'other news of a coastal country',
    { title: 'Leadership row deepens', countryCode: 'IR' },
  ],
  [
    'a road accident',
    {
      title: 'Tanker overturns on highway',
      countryCode: 'IR',
      category: 'disaster' as const,
    },
  ],
  ['ships elsewhere', { title: 'Two tankers seized', countryCode: 'VE' }],
  [
    'an earthquake at sea',
    { locationName: 'Persian Gulf', locationPrecision: 'exact' as const },
  ],
])('omits %s', (_, overrides) => {
  expect(findHormuzStories(overrides)).toEqual([]);
});
