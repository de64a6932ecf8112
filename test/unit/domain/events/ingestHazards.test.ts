import { EMPTY_EVENT_CACHE } from '../../../../src/domain/events/eventCache';
import { ingestHazards } from '../../../../src/domain/events/ingestHazards';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, buildHazardRecord, NOW } from '../../../builders';

const ingestDay = (hazards, cache = EMPTY_EVENT_CACHE) =>
  ingestHazards(
    cache,
    { hazards, completeSince: NOW - DAY_MS },
    { source: { id: 'usgs' }, now: NOW },
  );

it('keeps distinct hazards that share a title', () => {
  expect(
    ingestDay([buildHazardRecord(), buildHazardRecord()]).cache.items,
  ).toHaveLength(2);
});

it('takes a revised severity and keeps the first time', () => {
  const hazard = buildHazardRecord({ publishedAt: NOW - HOUR_MS });
  const { cache } = ingestDay([hazard]);

  const revised = ingestDay(
    [{ ...hazard, severity: 2, publishedAt: NOW }],
    cache,
  ).cache;

  expect(revised.items).toEqual([
    expect.objectContaining({ severity: 2, publishedAt: NOW - HOUR_MS }),
  ]);
});

it('removes a hazard that the provider has withdrawn', () => {
  const { cache } = ingestDay([buildHazardRecord()]);

  expect(ingestDay([], cache).cache.items).toEqual([]);
});

it('keeps a hazard from before the period of the response', () => {
  const { cache } = ingestDay([
    buildHazardRecord({ publishedAt: NOW - 2 * DAY_MS }),
  ]);

  expect(ingestDay([], cache).cache.items).toHaveLength(1);
});

it('keeps the events of other sources', () => {
  const cache = { ...EMPTY_EVENT_CACHE, items: [buildEvent()] };

  expect(ingestDay([], cache).cache.items).toBe(cache.items);
});

it('skips a hazard without coordinates', () => {
  expect(ingestDay([buildHazardRecord({ lat: null })])).toMatchObject({
    validCount: 0,
    skipReasons: [expect.stringContaining('lat')],
  });
});

it('returns the same list for an unchanged hazard after a restart', () => {
  const hazard = buildHazardRecord();
  const cache = JSON.parse(JSON.stringify(ingestDay([hazard]).cache));

  expect(ingestDay([hazard], cache).cache.items).toBe(cache.items);
});

it('keeps the stored id of a renumbered earthquake', () => {
  const { cache } = ingestDay([buildHazardRecord({ id: 'usgs:at1' })]);
  const renumbered = buildHazardRecord({
    id: 'usgs:us1',
    aliasIds: ['usgs:at1'],
    severity: 4,
  });

  expect(ingestDay([renumbered], cache).cache.items).toMatchObject([
    { id: 'usgs:at1', severity: 4 },
  ]);
});

it('merges two stored earthquakes whose ids become aliases', () => {
  const [first, second] = [buildHazardRecord(), buildHazardRecord()];
  const { cache } = ingestDay([first, second]);

  expect(
    ingestDay([{ ...first, aliasIds: [second.id] }], cache).cache.items,
  ).toMatchObject([{ id: first.id }]);
});
