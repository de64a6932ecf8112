import { CorruptValueError } from './chunkedStorage';
import { migrateState, STORAGE_VERSION } from './migrations';

/** A later release wrote the value, so this release must not read or replace it. */
export class NewerVersionError extends Error {}

const getJsonType = (value: unknown): string =>
  Object.prototype.toString.call(value);

const parseEnvelope = (sliceName: string, text: string) => {
  try {
    const { version, state } = JSON.parse(text);
    return { version, state: migrateState(sliceName, { ...state }, version) };
  } catch {
    // The parser's message can quote a private note, so it is not logged.
    throw new CorruptValueError(
      `The value of "${sliceName}" cannot be parsed or migrated`,
    );
  }
};

export const encodeSlice = (state: object): string =>
  JSON.stringify({ version: STORAGE_VERSION, state });

/** Migrates a value, and checks its top-level fields against `initialState`. Records were validated before they were stored. */
export const decodeSlice = <State extends object>(
  sliceName: string,
  text: string | null,
  initialState: State,
): State => {
  if (text === null) {
    return initialState;
  }
  const { version, state } = parseEnvelope(sliceName, text);
  if (version > STORAGE_VERSION) {
    throw new NewerVersionError(
      `The version ${version} of "${sliceName}" is newer than ${STORAGE_VERSION}`,
    );
  }
  const hasExpectedFields = Object.entries(initialState).every(
    ([field, initialValue]) =>
      initialValue === null ||
      getJsonType(state[field]) === getJsonType(initialValue),
  );
  if (!Number.isInteger(version) || !hasExpectedFields) {
    throw new CorruptValueError(
      `The value of "${sliceName}" lacks the fields of version ${STORAGE_VERSION}`,
    );
  }
  const decodedState = { ...initialState, ...state };
  // A shallow freeze stops Immer from visiting every record on the first update.
  Object.values(decodedState).forEach(Object.freeze);
  return decodedState;
};
