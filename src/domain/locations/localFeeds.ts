import { LOCAL_FEED_SOURCES } from '../../config/sources';

/** The feed that covers the fewest countries comes first. */
export const listLocalFeeds = (countryCode: string) =>
  LOCAL_FEED_SOURCES.filter(({ countryCodes }) =>
    countryCodes?.includes(countryCode),
  ).sort(
    (a, b) => (a.countryCodes?.length ?? 0) - (b.countryCodes?.length ?? 0),
  );
