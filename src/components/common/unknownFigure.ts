/** Stands in for a number that is not known, which must never be shown as 0. */
export const UNKNOWN_FIGURE = { value: '–', color: 'secondaryText' } as const;
