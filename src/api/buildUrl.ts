/** Appends `parameters` to `baseUrl`, which has no query string. */
export const buildUrl = (
  baseUrl: string,
  parameters: Record<string, string | number>,
): string => {
  const pairs = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return `${baseUrl}?${pairs.join('&')}`;
};
