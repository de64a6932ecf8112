import type { Flow } from './createDriver';

export const LOCATION_FLOWS: Flow[] = [];
