import { EMPTY_EVENT_CACHE } from '../../../../src/domain/events/eventCache';
import { ingestNews } from '../../../../src/domain/events/ingestNews';
import * as analysis from '../../../../src/domain/headlines/analyzeHeadline';
import { buildNewsRecord, NOW } from '../../../builders';
import { ingestRecords } from './ingestRecords';

const records = [
  buildNewsRecord(),
  buildNewsRecord({ title: 'Poland appoints a new culture minister' }),
];

/** Yonhap supplies no breaking items, so the second record is dropped. */
const ingestAgain = (options = {}) => {
  const { cache, seenRecords } = ingestRecords(records, { id: 'yonhap' });
  return ingestRecords(records, {
    id: 'yonhap',
    cache,
    seenRecords,
    ...options,
  });
};

it('analyses a kept and a dropped record only once', () => {
  const analyzeHeadline = jest.spyOn(analysis, 'analyzeHeadline');

  ingestAgain();

  expect(analyzeHeadline).toHaveBeenCalledTimes(2);
});

it('still counts the unchanged records', () => {
  expect(ingestAgain()).toMatchObject({
    validCount: 2,
    keptCount: 1,
    uncategorizedCount: 1,
  });
});

it('keeps a dropped record once its country is watched', () => {
  const watchlist = [{ kind: 'country', countryCode: 'PL' }];

  expect(ingestAgain({ watchlist }).cache.items).toHaveLength(2);
});

it('stops at maxKeptCount, in the order of the response', () => {
  const response = {
    records: [records[1], records[0], buildNewsRecord()],
    maxKeptCount: 1,
  };

  const { cache } = ingestNews(EMPTY_EVENT_CACHE, response, {
    source: { id: 'gdelt' },
    now: NOW,
  });

  expect(cache.items).toMatchObject([{ url: records[0].url }]);
});
