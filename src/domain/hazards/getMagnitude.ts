import type { WorldEvent } from '../../types/event.types';

/** Returns null unless `event` is an earthquake with a measured magnitude. */
export const getMagnitude = ({ hazard }: WorldEvent): number | null =>
  hazard?.kind === 'earthquake' ? hazard.magnitude : null;
