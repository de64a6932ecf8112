/** A part that has events but rounds to 0 reads "<1", so that it does not look empty. */
export const formatPoints = (points: number, hasEvents = true): string =>
  points === 0 && hasEvents ? '<1' : String(points);
