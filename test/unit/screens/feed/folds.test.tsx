import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { pressButton } from '../../../renderApp';
import {
  getRowTitles,
  renderFeed,
  toggleChip,
  typeQuery,
} from '../../../renderFeed';

describe('a daily group', () => {
  const titles = ['March 1', 'March 2', 'March 3', 'March 4'];
  const foldLabel = '3 more on unrest in the United States today';

  beforeEach(() =>
    renderFeed({
      events: titles.map((title, index) =>
        buildEvent({
          title,
          category: 'unrest',
          countryCode: 'US',
          publishedAt: NOW - index * MINUTE_MS,
        }),
      ),
    }),
  );

  it('expands on a press', async () => {
    await pressButton(foldLabel);

    expect(getRowTitles()).toEqual(titles);
  });

  it('collapses on a second press', async () => {
    await pressButton(foldLabel);
    await pressButton(foldLabel);

    expect(getRowTitles()).toEqual(['March 1']);
  });

  it('is not folded in a search', async () => {
    await typeQuery('march');

    expect(getRowTitles()).toEqual(titles);
  });

  it('is not folded under a filter', async () => {
    await toggleChip('Unrest');

    expect(getRowTitles()).toEqual(titles);
  });
});

describe('minor earthquakes', () => {
  const buildEarthquake = (magnitude: number, storyId = `quake-${magnitude}`) =>
    buildEvent({
      storyId,
      category: 'disaster',
      severity: 1,
      hazard: {
        kind: 'earthquake',
        magnitude,
        startedAt: NOW,
        depthKm: 10,
        impactAlert: null,
        locationLabel: '',
      },
    });
  const swarm = [buildEarthquake(5.3, 'swarm'), buildEarthquake(4.8, 'swarm')];

  it('fold into one row with their count and magnitudes', async () => {
    await renderFeed({
      events: [
        ...swarm,
        ...[4.5, 4.6, 4.7].map(value => buildEarthquake(value)),
      ],
    });

    expect(
      screen.getByText('5 minor earthquakes today, M 4.5 to 5.3'),
    ).toBeVisible();
  });

  it('of one swarm show their count on its row', async () => {
    await renderFeed({ events: swarm });

    expect(screen.getByText(/\+1 nearby/)).toBeVisible();
  });
});
