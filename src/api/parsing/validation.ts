import { number, string, ValidationError, type Schema } from 'yup';
import { parseCoordinates } from '../../domain/geo/parseCoordinates';
import { SourceError } from '../../domain/sources/SourceError';
import type { Coordinates } from '../../types/geo.types';
import { SECOND_MS } from '../../utils/time';
import { parseWebUrl } from '../../utils/url';
import { MAX_RECORD_COUNT } from '../limits';
import { getExcerpt } from './createBodyError';
import { parseDate } from './parseDate';

// Without strict mode, yup converts values such as "5" to the declared type.
const VALIDATION_OPTIONS = { strict: true, disableStackTrace: true };

// The range also rejects seconds in a millisecond field, and the reverse.
const MIN_TIME = Date.UTC(2000, 0);
const MAX_TIME = Date.UTC(2100, 0);

export const epochMsSchema = number().min(MIN_TIME).max(MAX_TIME);

export const epochSecondsSchema = number()
  .min(MIN_TIME / SECOND_MS)
  .max(MAX_TIME / SECOND_MS);

export const webUrlSchema = string().test({
  message: ({ path }) => `${path} must be an http or https URL`,
  skipAbsent: true,
  test: url => parseWebUrl(url ?? '') !== null,
});

const describeValidationError = (error: unknown): string => {
  if (ValidationError.isError(error)) {
    return getExcerpt(error.message);
  }
  throw error;
};

/** Validates the part of a response that encloses its records. */
export const validateEnvelope = <Envelope>(
  value: unknown,
  schema: Schema<Envelope>,
): Envelope => {
  try {
    return schema.validateSync(value, VALIDATION_OPTIONS);
  } catch (error) {
    throw new SourceError(
      'invalidResponse',
      `Unexpected response structure: ${describeValidationError(error)}`,
    );
  }
};

/**
 * Validates and maps each of `values` on its own. A `ValidationError` from
 * `schema` or `mapRecord` skips the record. `mapRecord` returns null for a valid
 * record that the app does not use, which is not a skip.
 */
export const mapRecords = <Input, Output>(
  values: readonly unknown[],
  schema: Schema<Input>,
  mapRecord: (record: Input) => Output | null,
): { records: Output[]; skipReasons: string[] } => {
  if (values.length > MAX_RECORD_COUNT) {
    throw new SourceError(
      'responseTooLarge',
      `Response has ${values.length} records; the limit is ${MAX_RECORD_COUNT}`,
    );
  }
  const records: Output[] = [];
  const skipReasons: string[] = [];
  values.forEach((value, index) => {
    try {
      const record = mapRecord(schema.validateSync(value, VALIDATION_OPTIONS));
      if (record !== null) {
        records.push(record);
      }
    } catch (error) {
      skipReasons.push(`At index ${index}, ${describeValidationError(error)}`);
    }
  });
  return { records, skipReasons };
};

/** Parses a date field of a record, or throws a `ValidationError`. */
export const requireDate = (text: string, fieldName: string): number => {
  const time = parseDate(text);
  if (time === null) {
    throw new ValidationError(`${fieldName} "${text}" is not a valid date`);
  }
  return time;
};

/** Parses a GeoJSON position of a record, or throws a `ValidationError`. */
export const requireCoordinates = ([lon, lat]: unknown[]): Coordinates => {
  const coordinates = parseCoordinates(lon, lat);
  if (!coordinates) {
    throw new ValidationError(
      `coordinates ${JSON.stringify([lon, lat])} are not a valid [lon, lat]`,
    );
  }
  return coordinates;
};
