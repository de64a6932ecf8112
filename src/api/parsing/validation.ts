import { number, string, type Schema } from 'yup';
import { parseCoordinates } from '../../domain/geo/parseCoordinates';
import { SourceError } from '../../domain/sources/SourceError';
import { validateEach } from '../../domain/sources/validateEach';
import type { Coordinates } from '../../types/geo.types';
import { getErrorMessage } from '../../utils/errors';
import { SECOND_MS } from '../../utils/time';
import { parseWebUrl } from '../../utils/url';
import { MAX_RECORD_COUNT } from '../limits';
import { getExcerpt } from './createBodyError';
import { mapInBatches, type BatchOptions } from './mapInBatches';
import { parseDate } from './parseDate';

// The range also rejects seconds in a millisecond field, and the reverse.
const MIN_TIME = Date.UTC(2000, 0);
const MAX_TIME = Date.UTC(2100, 0);

export const epochMsSchema = number().min(MIN_TIME).max(MAX_TIME);

export const isEpochMs = (value: unknown): value is number =>
  typeof value === 'number' && value >= MIN_TIME && value <= MAX_TIME;

export const epochSecondsSchema = number()
  .min(MIN_TIME / SECOND_MS)
  .max(MAX_TIME / SECOND_MS);

export const webUrlSchema = string().test({
  message: ({ path }) => `${path} must be an http or https URL`,
  skipAbsent: true,
  test: url => parseWebUrl(url ?? '') !== null,
});

/** Returns `value` with the type of `schema`, or throws. Without strict mode, yup would convert "5" to a number. */
export const validateStrictly = <Value>(
  value: unknown,
  schema: Schema<Value>,
): Value => schema.validateSync(value, { strict: true });

/** Validates the part of a response that encloses its records. */
export const validateEnvelope = <Envelope>(
  value: unknown,
  schema: Schema<Envelope>,
): Envelope => {
  try {
    return validateStrictly(value, schema);
  } catch (error) {
    throw new SourceError(
      'invalidResponse',
      `Unexpected response structure: ${getExcerpt(getErrorMessage(error))}`,
    );
  }
};

export interface MappedRecords<Output> {
  records: Output[];
  skipReasons: string[];
}

/**
 * Validates and maps each of `values` on its own. An error from `schema` or
 * `mapRecord` skips the record. `mapRecord` returns null for a valid record that
 * the app does not use, which is not a skip.
 */
export const mapRecords = async <Input, Output>(
  values: readonly unknown[],
  schema: Schema<Input>,
  mapRecord: (record: Input) => Output | null,
  batchOptions: BatchOptions,
): Promise<MappedRecords<Output>> => {
  if (values.length > MAX_RECORD_COUNT) {
    throw new SourceError(
      'responseTooLarge',
      `Response has ${values.length} records; the limit is ${MAX_RECORD_COUNT}`,
    );
  }
  const batches = await mapInBatches(
    values,
    batch =>
      validateEach(batch, value => mapRecord(validateStrictly(value, schema))),
    batchOptions,
  );
  return {
    records: batches
      .flatMap(batch => batch.validRecords)
      .filter(record => record !== null),
    skipReasons: batches.flatMap(batch => batch.skipReasons).map(getExcerpt),
  };
};

/** For a provider whose response is never empty unless something is wrong. */
export const assertHasRecords = (
  { records, skipReasons }: MappedRecords<unknown>,
  recordName: string,
): void => {
  if (records.length === 0) {
    const cause = skipReasons.length > 0 ? `. First: ${skipReasons[0]}` : '';
    throw new SourceError(
      'noValidRecords',
      `Response has no valid ${recordName}${cause}`,
    );
  }
};

/** Parses a date field of a record, or throws. */
export const requireDate = (text: string, fieldName: string): number => {
  const time = parseDate(text);
  if (time === null) {
    throw new Error(`${fieldName} "${text}" is not a valid date`);
  }
  return time;
};

/** Parses a GeoJSON position of a record, or throws. */
export const requireCoordinates = ([lon, lat]: unknown[]): Coordinates => {
  const coordinates = parseCoordinates(lon, lat);
  if (!coordinates) {
    throw new Error(
      `coordinates ${JSON.stringify([lon, lat])} are not a valid [lon, lat]`,
    );
  }
  return coordinates;
};
