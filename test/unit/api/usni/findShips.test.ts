import { findShips } from '../../../../src/api/usni/findShips';

const ALDER = 'USS Alder (DDG-181)';
const LARCH = 'USS Larch (DDG-186)';

const findNames = (paragraph: string) =>
  findShips(paragraph).map(ship => ship.name);

describe('findShips', () => {
  it.each([
    `${ALDER}, homeported at Example Bay, Va.`,
    `${ALDER} was observed Friday in port. It departed Example Bay in May.`,
    `${ALDER} is on patrol after ${LARCH} left the area.`,
    `${ALDER} arrived on Monday to relieve the destroyer ${LARCH}.`,
    `${LARCH} was relieved by ${ALDER}.`,
    `${ALDER} remains on station. ${LARCH} returned to Example Bay.`,
    `${ALDER} is underway. Previously, ${LARCH} patrolled the area.`,
    `${ALDER} is underway, and ${LARCH} is expected next week.`,
    `${LARCH} was operating here until Friday, when ${ALDER} entered the area.`,
  ])('finds only the ship that is present in %j', paragraph => {
    expect(findNames(paragraph)).toEqual(['USS Alder']);
  });

  it('applies one verb to each ship in a list', () => {
    expect(findNames(`${ALDER} and ${LARCH} departed on Friday.`)).toEqual([]);
  });

  it.each([
    'USS Jane Q. R. Meridian',
    'USS John Sample Jr.',
    'USS St. Example',
    'USS O’Sample',
    'USNS Sgt. Ann Example',
  ])('reads the name %s', name => {
    expect(findNames(`Destroyer ${name} (DDG-181) is underway.`)).toEqual([
      name,
    ]);
  });
});
