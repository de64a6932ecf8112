import { URL } from 'whatwg-url-minimum';
import { removeControlCharacters } from '../../utils/text';
import { parseWebUrl } from '../../utils/url';

/**
 * Resolves `link` against `baseUrl` as a browser does, or returns it if it is invalid.
 * An absolute path keeps its spelling, because an event's id is a hash of its URL.
 */
export const resolveLink = (link: string, baseUrl: string): string => {
  const reference = removeControlCharacters(link).trim().replace(/ /g, '%20');
  if (reference === '' || parseWebUrl(reference)) {
    return reference;
  }
  const url = URL.parse(reference, baseUrl);
  if (!url) {
    return reference;
  }
  if (reference.startsWith('/')) {
    return (reference.startsWith('//') ? url.protocol : url.origin) + reference;
  }
  return url.href;
};
