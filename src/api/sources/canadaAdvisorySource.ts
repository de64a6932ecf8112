import { number, object, string, type InferType } from 'yup';
import { API_SOURCES } from '../../config/sources';
import { COUNTRIES } from '../../domain/geo/countries';
import type { TravelAdvisory } from '../../types/advisory.types';
import type { HttpClient } from '../../types/http.types';
import type { AdvisorySource } from '../../types/source.types';
import { SECOND_MS } from '../../utils/time';
import { requireIssueTime, requireLevel } from '../advisories/advisoryFields';
import { parseJson } from '../parsing/parseJson';
import {
  assertHasRecords,
  epochSecondsSchema,
  mapRecords,
  validateEnvelope,
} from '../parsing/validation';

const { id, url } = API_SOURCES['canada-advisories'];
const DESTINATIONS_URL = 'https://travel.gc.ca/destinations';

const envelopeSchema = object({ data: object().required() });

const entrySchema = object({
  'country-iso': string().required(),
  'advisory-state': number().required(),
  'has-regional-advisory': number().nullable(),
  // The sibling field `date` has no time zone.
  'date-published': object({
    timestamp: epochSecondsSchema.required(),
  }).required(),
  eng: object({ 'url-slug': string().required() }).required(),
}).required();

const mapEntry = (
  entry: InferType<typeof entrySchema>,
  now: number,
): TravelAdvisory | null => {
  const countryCode = entry['country-iso'];
  // Some destinations are not countries, such as the Azores.
  if (!COUNTRIES.has(countryCode)) {
    return null;
  }
  return {
    issuerCode: 'CA',
    countryCode,
    areaName: null,
    // `advisory-state` counts from 0.
    level: requireLevel(entry['advisory-state'] + 1, countryCode),
    hasRegionalAdvisory: entry['has-regional-advisory'] === 1,
    issuedAt: requireIssueTime(
      entry['date-published'].timestamp * SECOND_MS,
      now,
    ),
    url: `${DESTINATIONS_URL}/${encodeURIComponent(entry.eng['url-slug'])}`,
  };
};

export const createCanadaAdvisorySource = (
  httpClient: HttpClient,
): AdvisorySource => ({
  kind: 'advisory',
  id,
  async fetchAdvisories({ now, scheduleRequest, yieldToEventLoop }) {
    const { body } = await httpClient.fetchText({ url, scheduleRequest });
    const { data } = validateEnvelope(parseJson(body), envelopeSchema);
    const result = await mapRecords(
      Object.values(data),
      entrySchema,
      entry => mapEntry(entry, now),
      { yieldToEventLoop },
    );
    assertHasRecords(result, 'advisory');
    return { advisories: result.records, skipReasons: result.skipReasons };
  },
});
