import type { Flow } from './createDriver';

export const ITEM_FLOWS: Flow[] = [];
