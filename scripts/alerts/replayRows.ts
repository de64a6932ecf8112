import { decode as decodeEntities } from 'html-entities';
import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import { NEWS_FEEDS } from '../../src/config/newsFeeds';
import { DEFAULT_FILTERS } from '../../src/domain/feed/filterEvents';
import { createAppStore } from '../../src/store/createAppStore';
import { preferencesChanged } from '../../src/store/slices/preferencesSlice';
import { searchAdded } from '../../src/store/slices/savedSearchesSlice';
import { runBackgroundRefresh } from '../../src/store/thunks/runBackgroundRefresh';
import type { WorldEvent } from '../../src/types/event.types';
import type { NewsRecord } from '../../src/types/source.types';
import { groupBy } from '../../src/utils/collections';
import { cleanText } from '../../src/utils/text';

interface InputRow {
  id: string;
  title: string;
  summary?: string | null;
  url: string;
  domain: string;
  publishedAt: string;
  fetchedAt: string;
}

type RowRecord = NewsRecord & { rowId: string };

/** Like a real feed, a response repeats recent items, which shows that it has no gap. */
const REPEATED_ITEM_COUNT = 25;

const SERIOUS_EVENTS_SEARCH = {
  ...DEFAULT_FILTERS,
  id: 'serious',
  name: 'Serious',
  isSeriousOnly: true,
  isAlertEnabled: true,
  createdAt: 0,
  lastOpenedAt: 0,
};

const toRecord = (row: InputRow): RowRecord => ({
  rowId: row.id,
  url: Object.assign(new URL(row.url), { hostname: row.domain }).href,
  title: cleanText(decodeEntities(row.title)),
  summary: decodeEntities(row.summary ?? ''),
  publishedAt: Date.parse(row.publishedAt),
});

/** `records` is newest first. A merged duplicate can give an event the title of another URL. */
const findRowId = (records: RowRecord[], { url, title }: WorldEvent) => {
  const candidates = records.filter(record => record.title === title);
  return (candidates.find(record => record.url === url) ?? candidates[0]).rowId;
};

/** Runs a background refresh at each `fetchedAt` of `rows`, and returns the alerts for serious events and surges. */
export const replayRows = async (rows: InputRow[]) => {
  // Publishers are told apart by an article's domain, so several can share a world feed.
  const feeds = NEWS_FEEDS.world.map(([id]) => ({
    id,
    response: { records: [] as RowRecord[] },
  }));
  const domains = Array.from(new Set(rows.map(({ domain }) => domain)));
  let now = 0;
  const { store, rehydration } = createAppStore(
    createFakeDependencies({
      clock: { getNow: () => now },
      sources: feeds.map(({ id, response }) =>
        createFakeEventSource(id, response),
      ),
    }),
  );
  await rehydration;
  store.dispatch(
    preferencesChanged({
      backgroundRefresh: 'always',
      isWorldAlertEnabled: true,
    }),
  );
  store.dispatch(searchAdded(SERIOUS_EVENTS_SEARCH));

  const deliveredRecords: RowRecord[] = [];
  const alerts = [];
  const batches = Array.from(
    groupBy(rows, row => Date.parse(row.fetchedAt)),
  ).sort(([first], [second]) => first - second);
  for (const [fetchedAt, batch] of batches) {
    now = fetchedAt;
    feeds.forEach(
      ({ response }) =>
        (response.records = response.records.slice(0, REPEATED_ITEM_COUNT)),
    );
    for (const row of batch) {
      const { response } = feeds[domains.indexOf(row.domain) % feeds.length];
      const record = toRecord(row);
      response.records = [
        record,
        ...response.records.filter(({ url }) => url !== record.url),
      ];
      deliveredRecords.unshift(record);
    }
    await store.dispatch(
      runBackgroundRefresh(new AbortController().signal, () => true),
    );

    for (const alert of store.getState().alerts.items) {
      if (alert.createdAt === now && alert.reason !== 'advisory') {
        alerts.push({
          id: findRowId(deliveredRecords, alert.event),
          reason: alert.reason,
          notifiedAt: new Date(now).toISOString(),
        });
      }
    }
  }
  return alerts;
};
