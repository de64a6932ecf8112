import type { Flow } from './createDriver';

export const SOURCE_FLOWS: Flow[] = [];
