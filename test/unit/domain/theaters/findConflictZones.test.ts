import {
  findConflictZones,
  hasWar,
} from '../../../../src/domain/theaters/findConflictZones';
import type { TheaterId } from '../../../../src/types/theater.types';

const findZoneNames = (theaterId: TheaterId) =>
  findConflictZones(theaterId).map(({ name }) => name);

it('finds the zone that lies within a theater', () => {
  expect(findZoneNames('eastern-europe')).toEqual(['Russia–Ukraine war']);
});

it('assigns a zone that crosses an edge only to the theater of its center', () => {
  expect(findZoneNames('red-sea-horn')).toContain('Conflict in Amhara');
  expect(findZoneNames('sudan')).not.toContain('Conflict in Amhara');
});

it.each([
  ['sudan', true],
  ['eastern-europe', true],
  ['taiwan-strait', false],
])('gives %s hasWar %s', (theaterId, expected) => {
  expect(hasWar(theaterId)).toBe(expected);
});
