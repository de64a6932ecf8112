import { LOCAL_FEED_SOURCES } from '../../config/sources';

export const listLocalFeeds = (countryCode: string) =>
  LOCAL_FEED_SOURCES.filter(({ countryCodes }) =>
    countryCodes?.includes(countryCode),
  );
