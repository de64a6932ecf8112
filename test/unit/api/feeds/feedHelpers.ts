import { parseFeed } from '../../../../src/api/feeds/parseFeed';

/** Parses `body` as the response of https://wire.example/news/feed. */
export const parseBody = (body: string, yieldToEventLoop = async () => {}) =>
  parseFeed(body, 'https://wire.example/news/feed', yieldToEventLoop);

export const parseRecords = async (body: string) =>
  (await parseBody(body)).items.map(item => item.record);

export const buildRss = (...itemsXml: string[]): string =>
  `<rss><channel>${itemsXml.map(xml => `<item>${xml}</item>`).join('')}</channel></rss>`;

export const parseItem = async (itemXml: string) =>
  (await parseRecords(buildRss(itemXml)))[0];
