import type { ChokepointDefinition } from '../types/shipping.types';

/** The baseline is a fixed year, because a trailing one would hide a long closure. */
export const REFERENCE_YEAR = 2025;

// prettier-ignore
export const CHOKEPOINTS: readonly ChokepointDefinition[] = [
  // Strait of Hormuz
  { id: 'chokepoint6', lat: 26.3, lon: 56.86, referenceMeanShipsPerDay: 85.5, referenceMeanTankersPerDay: 48.2, theaterIds: ['persian-gulf'] },
  // Bab el-Mandeb
  { id: 'chokepoint4', lat: 12.79, lon: 43.35, referenceMeanShipsPerDay: 33.5, referenceMeanTankersPerDay: 11.5, theaterIds: ['red-sea-horn'] },
  // Suez Canal
  { id: 'chokepoint1', lat: 30.59, lon: 32.44, referenceMeanShipsPerDay: 38.5, referenceMeanTankersPerDay: 14.6, theaterIds: ['levant', 'red-sea-horn'] },
  // Bosporus
  { id: 'chokepoint3', lat: 41.17, lon: 29.09, referenceMeanShipsPerDay: 92.4, referenceMeanTankersPerDay: 23.8, theaterIds: ['eastern-europe'] },
  // Strait of Malacca
  { id: 'chokepoint5', lat: 1.52, lon: 102.67, referenceMeanShipsPerDay: 234.5, referenceMeanTankersPerDay: 82.4, theaterIds: ['southeast-asia', 'south-china-sea'] },
  // Taiwan Strait
  { id: 'chokepoint11', lat: 24.72, lon: 119.83, referenceMeanShipsPerDay: 238.8, referenceMeanTankersPerDay: 51.6, theaterIds: ['taiwan-strait'] },
];

export const getChokepointDefinition = (id: string): ChokepointDefinition => {
  const definition = CHOKEPOINTS.find(chokepoint => chokepoint.id === id);
  if (!definition) {
    throw new Error(`id is not a listed chokepoint: ${id}`);
  }
  return definition;
};
