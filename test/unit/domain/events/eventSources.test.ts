import { BUILT_IN_SOURCES } from '../../../../src/config/sources';
import { isScoredEvent } from '../../../../src/domain/events/eventPredicates';
import { removeSourceEvents } from '../../../../src/domain/events/removeSourceEvents';
import { buildNewsRecord } from '../../../builders';
import { ingestRecords } from './ingestRecords';

const LOCAL_FEED_ID = BUILT_IN_SOURCES.find(
  source => source.kind === 'event' && !source.isScored,
).id;

const record = buildNewsRecord({
  title: 'Spain deploys fighter jets to Lithuania',
});

const deliverFrom = (...sourceIds) =>
  sourceIds.reduce(
    (cache, id) => ingestRecords([record], { cache, id }).cache,
    undefined,
  );

describe('removing a custom feed', () => {
  it('removes the article and the deployment that only it delivered', () => {
    expect(removeSourceEvents(deliverFrom('own'), 'own')).toMatchObject({
      items: [],
      deployments: [],
    });
  });

  it.each([
    ['own', 'dw'],
    ['dw', 'own'],
  ])('keeps what %s and then %s delivered', (first, second) => {
    expect(removeSourceEvents(deliverFrom(first, second), 'own')).toMatchObject(
      {
        items: [{ sourceIds: ['dw'] }],
        deployments: [{ assetType: 'fighter' }],
      },
    );
  });
});

it('does not score an event that only a local feed delivered', () => {
  expect(isScoredEvent(deliverFrom(LOCAL_FEED_ID).items[0])).toBe(false);
});

it('scores an event that a world feed delivered too', () => {
  expect(isScoredEvent(deliverFrom(LOCAL_FEED_ID, 'dw').items[0])).toBe(true);
});
