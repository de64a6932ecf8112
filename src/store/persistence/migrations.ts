type StoredState = Record<string, unknown>;

/** Converts the slices that one format changed, by slice name. Every function is pure. */
type Migration = Partial<Record<string, (state: StoredState) => StoredState>>;

const addItemFields =
  (createFields: (item: StoredState) => StoredState) =>
  (state: StoredState): StoredState => ({
    ...state,
    items: (state.items as StoredState[]).map(item => ({
      ...item,
      ...createFields(item),
    })),
  });

const TO_FORMAT_2: Migration = {
  preferences: state => ({ ...state, enabledSourceIds: [] }),
  savedSearches: addItemFields(() => ({ isAlertEnabled: false })),
};

/** The entry at index N converts format N + 1 to format N + 2. A released entry never changes. */
const MIGRATIONS: readonly Migration[] = [TO_FORMAT_2];

export const STORAGE_VERSION = MIGRATIONS.length + 1;

/** Converts `state` from format `version` to the current format. */
export const migrateState = (
  sliceName: string,
  state: StoredState,
  version: number,
): StoredState =>
  MIGRATIONS.slice(version - 1).reduce(
    (migratedState, migration) =>
      migration[sliceName]?.(migratedState) ?? migratedState,
    state,
  );
