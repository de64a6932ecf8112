import { object, string } from 'yup';
import { API_SOURCES } from '../../config/sources';
import type { HttpClient } from '../../types/http.types';
import type { MapSource } from '../../types/source.types';
import { groupBy } from '../../utils/collections';
import { createCountryFeature } from '../hazards/createCountryFeature';
import { createBodyError } from '../parsing/createBodyError';
import { parseDate } from '../parsing/parseDate';
import { mapRecords } from '../parsing/validation';

const { dshield } = API_SOURCES;
const UPDATED_PATTERN = /^#[ \t]*updated:(.*)$/im;

const rowSchema = object({
  firstAddress: string()
    .matches(/^\d{1,3}(?:\.\d{1,3}){3}$/)
    .required(),
  /** `-` when the country is unknown. */
  countryCode: string()
    .matches(/^(?:[A-Z]{2}|-)$/)
    .required(),
});

const splitRows = (body: string) =>
  body
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => {
      const columns = line.split('\t');
      return { firstAddress: columns[0], countryCode: columns[5] };
    });

/** Counts, by country, the 20 networks that scanned the most in three days. */
export const createDshieldSource = (httpClient: HttpClient): MapSource => ({
  kind: 'map',
  id: dshield.id,
  async fetchFeatures({ now, scheduleRequest, yieldToEventLoop }) {
    const { body } = await httpClient.fetchText({
      url: dshield.url,
      scheduleRequest,
    });
    const updatedAt = parseDate(UPDATED_PATTERN.exec(body)?.[1] ?? '');
    const rows = splitRows(body);
    if (updatedAt === null || rows.length === 0) {
      throw createBodyError(body, 'a block list with an update time and rows');
    }
    const { records, skipReasons } = await mapRecords(
      rows,
      rowSchema,
      row => row,
      { yieldToEventLoop },
    );
    const rowsByCountry = groupBy(records, row => row.countryCode);
    const features = Array.from(rowsByCountry).flatMap(
      ([countryCode, countryRows]) =>
        createCountryFeature(dshield, countryCode, {
          layer: 'cyber',
          observedAt: Math.min(updatedAt, now),
          url: dshield.url,
          details: { kind: 'scanOrigin', networkCount: countryRows.length },
        }) ?? [],
    );
    return { features, hazards: [], completeSince: null, skipReasons };
  },
});
