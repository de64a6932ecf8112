import { array, number, object, string, type InferType } from 'yup';
import { API_SOURCES } from '../../config/sources';
import type { TravelAdvisory } from '../../types/advisory.types';
import type { HttpClient } from '../../types/http.types';
import type { AdvisorySource } from '../../types/source.types';
import { groupBy } from '../../utils/collections';
import { requireIssueTime, requireLevel } from '../advisories/advisoryFields';
import { parseFeed } from '../feeds/parseFeed';
import { MAX_NAME_LENGTH } from '../limits';
import { findCountryCode } from '../parsing/findCountryCode';
import {
  assertHasRecords,
  mapRecords,
  webUrlSchema,
} from '../parsing/validation';

const { id, url } = API_SOURCES['us-advisories'];

const DESTINATION_PATTERN =
  /^(.+?)(?: Travel Advisory)?(?: ?[-–] ?Level \d.*)?$/;
const LEVEL_PATTERN = /\bLevel (\d+)\b/;
/** The Department's standard sentence. */
const REGIONAL_RISK_PATTERN = /some areas have (?:an )?increased risk/i;

/** The parts of a country that have an advisory of their own. */
const COUNTRY_CODES_BY_AREA = new Map([
  ['Gaza', 'PS'],
  ['West Bank', 'PS'],
  ['Bonaire', 'BQ'],
  ['Saba and Sint Eustatius', 'BQ'],
]);

/** Each territory of this group also has an item of its own. */
const GROUP_DESTINATION = 'French West Indies';

const itemSchema = object({
  title: string().max(MAX_NAME_LENGTH).required(),
  summary: string().defined(),
  url: webUrlSchema.required(),
  publishedAt: number().required(),
  sections: array(string().required()),
}).required();

type Item = InferType<typeof itemSchema>;

/** The `Threat-Level` category holds the level, and the title repeats it. */
const readLevel = ({ sections = [], title }: Item) =>
  requireLevel(
    Number(LEVEL_PATTERN.exec([...sections, title].join(' '))?.[1]),
    title,
  );

// `Country-Tag` is not read: it mixes FIPS and ISO codes, so `NG` is Niger.
const mapItem = (item: Item, now: number): TravelAdvisory | null => {
  const destination = DESTINATION_PATTERN.exec(item.title)?.[1] ?? '';
  if (destination === GROUP_DESTINATION) {
    return null;
  }
  const countryCode =
    COUNTRY_CODES_BY_AREA.get(destination) ?? findCountryCode(destination);
  if (countryCode === null) {
    throw new Error(`title names no known country: ${item.title}`);
  }
  return {
    issuerCode: 'US',
    countryCode,
    areaName: COUNTRY_CODES_BY_AREA.has(destination) ? destination : null,
    level: readLevel(item),
    hasRegionalAdvisory: REGIONAL_RISK_PATTERN.test(item.summary),
    issuedAt: requireIssueTime(item.publishedAt, now),
    url: item.url,
  };
};

/** Some destinations are listed twice, once with a superseded page. */
const findLatestAdvisories = (advisories: TravelAdvisory[]) =>
  Array.from(
    groupBy(
      advisories,
      ({ countryCode, areaName }) => areaName ?? countryCode,
    ).values(),
    copies =>
      copies.sort((a, b) => b.issuedAt - a.issuedAt || b.level - a.level)[0],
  );

export const createUsAdvisorySource = (
  httpClient: HttpClient,
): AdvisorySource => ({
  kind: 'advisory',
  id,
  async fetchAdvisories({ now, scheduleRequest, yieldToEventLoop }) {
    const { body } = await httpClient.fetchText({ url, scheduleRequest });
    const feed = await parseFeed(body, url, yieldToEventLoop);
    const result = await mapRecords(
      feed.items.map(item => item.record),
      itemSchema,
      item => mapItem(item, now),
      { yieldToEventLoop },
    );
    assertHasRecords(result, 'advisory');
    return {
      advisories: findLatestAdvisories(result.records),
      skipReasons: [...feed.skipReasons, ...result.skipReasons],
    };
  },
});
