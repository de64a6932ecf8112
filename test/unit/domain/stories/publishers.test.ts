import {
  countPublishers,
  getPublisher,
} from '../../../../src/domain/stories/publishers';
import { buildEvent } from '../../../builders';

it.each([
  [{ sourceDomain: 'dw.com', sourceIds: ['gdelt'] }, 'DW'],
  [{ sourceDomain: 'wire.example' }, 'wire.example'],
  [{ sourceIds: ['usgs'], locationPrecision: 'exact' }, 'USGS'],
])('names the publisher of %j', (overrides, expected) => {
  expect(getPublisher(buildEvent(overrides))).toBe(expected);
});

it('counts the feeds of one publisher once', () => {
  const reports = ['france24', 'france24-americas'].map(sourceId =>
    buildEvent({ sourceIds: [sourceId], sourceDomain: 'france24.com' }),
  );

  expect(countPublishers({ reports })).toBe(1);
});

it('counts each other domain as a publisher', () => {
  const reports = ['a.example', 'a.example', 'b.example'].map(sourceDomain =>
    buildEvent({ sourceDomain }),
  );

  expect(countPublishers({ reports })).toBe(2);
});
