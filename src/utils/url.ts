interface WebUrl {
  scheme: 'http' | 'https';
  /** Lower case. */
  host: string;
  port: string;
  path: string;
  /** Without the leading `?`. */
  query: string;
}

// React Native's URL class accepts invalid input and misreads hosts. User info
// is rejected, because `https://trusted.example@other.example` hides its host.
const WEB_URL_PATTERN =
  /^(https?):\/\/([^\s/\\?#:@]+)(?::(\d{1,5}))?(\/[^\s?#]*)?(?:\?([^\s#]*))?(?:#\S*)?$/i;

/** Returns null unless `url` is an absolute http or https URL. */
export const parseWebUrl = (url: string): WebUrl | null => {
  const match = WEB_URL_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const [, scheme, host, port = '', path = '', query = ''] = match;
  return {
    scheme: scheme.toLowerCase() === 'https' ? 'https' : 'http',
    host: host.toLowerCase(),
    port,
    path,
    query,
  };
};

/** Returns an empty string for an invalid URL. */
export const getHost = (url: string): string => parseWebUrl(url)?.host ?? '';

/** Returns the host of `url` without `www.`. */
export const getDomain = (url: string): string =>
  getHost(url).replace(/^www\./, '');
