/** Returns the UTC day of `time` as `YYYY-MM-DD`. */
export const formatIsoDay = (time: number): string =>
  new Date(time).toISOString().slice(0, 10);
