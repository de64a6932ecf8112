import {
  buildStoryFeatures,
  isStoryLayerFeature,
} from '../../../../src/domain/map/storyFeatures';
import { createStory } from '../../../../src/domain/stories/groupStories';
import type { Story } from '../../../../src/types/story.types';
import { buildEvent, buildStory } from '../../../builders';

const NO_LOCATION = { lat: null, lon: null, locationPrecision: null };

const listLayers = (story: Story) =>
  buildStoryFeatures([story])
    .filter(isStoryLayerFeature)
    .map(feature => feature.layer);

it.each(['conflict', 'unrest', 'disaster'] as const)(
  'makes a %s story an incident',
  category => {
    expect(listLayers(buildStory({ category }))).toEqual(['incidents']);
  },
);

it('makes an alert without a layer, such as a flood, an incident', () => {
  expect(
    listLayers(
      buildStory({ category: 'disaster', locationPrecision: 'exact' }),
    ),
  ).toEqual(['incidents']);
});

it('makes one feature of several reports', () => {
  expect(listLayers(createStory([buildEvent(), buildEvent()]))).toHaveLength(1);
});

it('omits a breaking item', () => {
  expect(listLayers(buildStory({ category: 'breaking' }))).toEqual([]);
});

it('omits a story without a location', () => {
  expect(listLayers(buildStory(NO_LOCATION))).toEqual([]);
});

it('omits the news of an earthquake that the Earthquakes layer shows', () => {
  const story = createStory([
    buildEvent({ category: 'disaster', severity: 5 }),
    buildEvent({ category: 'disaster', layer: 'earthquakes' }),
  ]);

  expect(listLayers(story)).toEqual([]);
});

it('locates a story by another report if its lead has no location', () => {
  const story = createStory([
    buildEvent({ ...NO_LOCATION, severity: 5 }),
    buildEvent({ lat: 50, lon: 36 }),
  ]);

  expect(buildStoryFeatures([story])[0].coordinates).toEqual([[36, 50]]);
});
