import {
  isInNewsSection,
  isInWorldSection,
} from '../../../../src/domain/events/newsSections';
import { buildNewsRecord } from '../../../builders';

it.each([
  ['https://wire.example/europe/minister-resigns', true],
  ['https://wire.example/en/culture-minister-resigns/a-1', true],
  ['https://wire.example/commentary/minister-resigns', false],
  ['https://wire.example/en/tv-shows/focus/minister-resigns', false],
])('classifies %s as news: %s', (url, expected) => {
  expect(isInNewsSection(buildNewsRecord({ url }))).toBe(expected);
});

it.each([
  ['https://wire.example/singapore/bus-fares-rise', true],
  ['https://www.channelnewsasia.com/east-asia/minister-resigns', true],
  ['https://www.channelnewsasia.com/singapore/bus-fares-rise', false],
  ['https://cnalifestyle.channelnewsasia.com/dining/noodles', false],
])('classifies %s as world news: %s', (url, expected) => {
  expect(isInWorldSection(buildNewsRecord({ url }))).toBe(expected);
});
