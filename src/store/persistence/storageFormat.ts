import { CorruptValueError } from './chunkedStorage';
import { migrateState, STORAGE_VERSION } from './migrations';

/** A later release wrote the value, so this release must not read or replace it. */
export class NewerVersionError extends Error {}

const getJsonType = (value: unknown): string =>
  Object.prototype.toString.call(value);

const parseEnvelope = (
  text: string,
): { version?: unknown; state?: Record<string, unknown> } => {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    // The parser's message can quote a private note, so it is not logged.
    throw new CorruptValueError('The stored value is not valid JSON');
  }
};

export const encodeSlice = (state: object): string =>
  JSON.stringify({ version: STORAGE_VERSION, state });

/** Checks the top-level fields against `initialState`. Records were validated before they were stored. */
export const decodeSlice = <State extends object>(
  sliceName: string,
  text: string | null,
  initialState: State,
): State => {
  if (text === null) {
    return initialState;
  }
  const { version, state: storedState } = parseEnvelope(text);
  if (typeof version === 'number' && version > STORAGE_VERSION) {
    throw new NewerVersionError(
      `The stored version ${version} is newer than ${STORAGE_VERSION}`,
    );
  }
  const state = migrateState(sliceName, storedState ?? {}, Number(version));
  const hasExpectedFields = Object.entries(initialState).every(
    ([field, initialValue]) =>
      initialValue === null ||
      getJsonType(state?.[field]) === getJsonType(initialValue),
  );
  if (typeof version !== 'number' || !hasExpectedFields) {
    throw new CorruptValueError(
      `The stored value does not have the fields of version ${STORAGE_VERSION}`,
    );
  }
  const decodedState = { ...initialState, ...state };
  // A shallow freeze stops Immer from visiting every record on the first update.
  Object.values(decodedState).forEach(Object.freeze);
  return decodedState;
};
