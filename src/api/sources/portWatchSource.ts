import {
  array,
  boolean,
  mixed,
  number,
  object,
  string,
  type InferType,
} from 'yup';
import { CHOKEPOINTS } from '../../config/chokepoints';
import { API_SOURCES } from '../../config/sources';
import { SourceError } from '../../domain/sources/SourceError';
import type { HttpClient } from '../../types/http.types';
import type {
  ChokepointId,
  ChokepointTraffic,
  DailyTransits,
} from '../../types/shipping.types';
import type { ShippingSource } from '../../types/source.types';
import { groupBy } from '../../utils/collections';
import { DAY_MS } from '../../utils/time';
import { buildUrl } from '../buildUrl';
import { formatIsoDay } from '../formatIsoDay';
import { getExcerpt } from '../parsing/createBodyError';
import { parseJson } from '../parsing/parseJson';
import {
  assertHasRecords,
  epochMsSchema,
  mapRecords,
  requireDate,
  validateEnvelope,
  validateStrictly,
} from '../parsing/validation';

interface TransitRow {
  id: ChokepointId;
  day: DailyTransits;
}

const { id: sourceId, url: queryUrl } = API_SOURCES.portwatch;
const CHOKEPOINT_IDS = CHOKEPOINTS.map(({ id }) => id);
/** With six chokepoints, the rows fit in one page of 1,000. */
const HISTORY_DAY_COUNT = 150;
const MAX_DAILY_SHIP_COUNT = 10_000;

const errorSchema = object({
  error: object({
    code: number(),
    message: string(),
    details: array().nullable(),
  }).default(undefined),
});

const envelopeSchema = object({
  features: array().required(),
  exceededTransferLimit: boolean(),
});

const countSchema = number().min(0).max(MAX_DAILY_SHIP_COUNT);

const rowSchema = object({
  date: mixed().required(),
  portid: string().required(),
  n_total: countSchema.required(),
  n_tanker: countSchema.nullable(),
}).required();

const buildQueryUrl = (now: number): string => {
  const ids = CHOKEPOINT_IDS.map(id => `'${id}'`).join(',');
  const startDay = formatIsoDay(now - HISTORY_DAY_COUNT * DAY_MS);
  return buildUrl(queryUrl, {
    where: `portid IN (${ids}) AND date >= DATE '${startDay}'`,
    outFields: 'date,portid,n_total,n_tanker',
    // If the server cuts the page short, the oldest days are the ones omitted.
    orderByFields: 'date DESC',
    f: 'json',
  });
};

/** ArcGIS sends an error as JSON with status 200. */
const assertNoError = (json: unknown): void => {
  const { error } = validateEnvelope(json, errorSchema);
  if (error) {
    const message = [error.message, ...(error.details ?? [])].join(' ');
    const isRateLimit =
      error.code === 429 || /too many requests/i.test(message);
    throw new SourceError(
      isRateLimit ? 'rateLimited' : 'queryRejected',
      `ArcGIS error ${error.code}: ${getExcerpt(message)}`,
    );
  }
};

/** `date` is `YYYY-MM-DD`, and has also been sent as epoch milliseconds. */
const readDate = (value: unknown, now: number): number => {
  const time =
    typeof value === 'string'
      ? requireDate(value, 'date')
      : validateStrictly(value, epochMsSchema.required().label('date'));
  if (time > now) {
    throw new Error(`date ${value} is in the future`);
  }
  return time - (time % DAY_MS);
};

const mapRow = (
  row: InferType<typeof rowSchema>,
  now: number,
): TransitRow | null => {
  const id = CHOKEPOINT_IDS.find(candidate => candidate === row.portid);
  if (!id) {
    return null;
  }
  const date = readDate(row.date, now);
  return {
    id,
    day: { date, shipCount: row.n_total, tankerCount: row.n_tanker ?? null },
  };
};

/** A repeated day counts once. */
const groupRows = (rows: TransitRow[]): ChokepointTraffic[] =>
  Array.from(
    groupBy(rows, row => row.id),
    ([id, chokepointRows]) => {
      const daysByDate = new Map(
        chokepointRows.map(({ day }) => [day.date, day]),
      );
      return {
        id,
        days: [...daysByDate.values()].sort((a, b) => a.date - b.date),
      };
    },
  );

export const createPortWatchSource = (
  httpClient: HttpClient,
): ShippingSource => ({
  kind: 'shipping',
  id: sourceId,
  async fetchChokepointTraffic({ now, scheduleRequest, yieldToEventLoop }) {
    const { body } = await httpClient.fetchText({
      url: buildQueryUrl(now),
      scheduleRequest,
    });
    const json = parseJson(body);
    assertNoError(json);
    const { features, exceededTransferLimit } = validateEnvelope(
      json,
      envelopeSchema,
    );
    const result = await mapRecords(
      features.map(feature => feature?.attributes),
      rowSchema,
      row => mapRow(row, now),
      { yieldToEventLoop },
    );
    assertHasRecords(result, 'row of a requested chokepoint');
    return {
      chokepoints: groupRows(result.records),
      skipReasons: result.skipReasons,
      partialError: exceededTransferLimit
        ? new SourceError(
            'invalidResponse',
            `The server cut the response off after ${features.length} rows`,
          )
        : undefined,
    };
  },
});
