import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import {
  getTab,
  pressButton,
  pressByRole,
  renderScreen,
} from '../../../renderApp';
import {
  buildDeployment,
  buildEvents,
  IN_KHARTOUM,
} from '../../../theaterBuilders';
import { renderWithEvents, type StoredEvents } from './renderWithEvents';

const openEasternEurope = (storedEvents: StoredEvents) =>
  renderWithEvents(storedEvents, dependencies =>
    renderScreen(dependencies, 'TheaterDetail', {
      theaterId: 'eastern-europe',
    }),
  );

it('puts the stories first and the breakdown last', async () => {
  await openEasternEurope({
    items: [...buildEvents(1), ...buildEvents(1, { severity: 5 })],
  });

  const headings = screen.getAllByText(
    /^(Most serious|Latest|Reported \w+|Countries|Risk breakdown)$/,
  );

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Most serious',
    'Latest',
    'Reported locations',
    'Countries',
    'Reported deployments',
    'Risk breakdown',
  ]);
});

it('counts the stories of each country', async () => {
  await openEasternEurope({
    items: [...buildEvents(2), ...buildEvents(1, { severity: 5 })],
  });

  expect(screen.getByText('3 stories · 1 serious')).toBeVisible();
});

it('breaks the score down by category, pruned events included', async () => {
  await openEasternEurope({
    items: buildEvents(4, { severity: 5 }),
    prunedItems: [
      {
        publishedAt: NOW - 3 * DAY_MS,
        category: 'cyber',
        severity: 4,
        regionId: 'eastern-europe',
      },
    ],
  });

  expect(screen.getByLabelText('Conflict: 20 points. 4 events')).toBeVisible();
  expect(screen.getByLabelText('Cyber: 2 points. 1 event')).toBeVisible();
  expect(screen.getByLabelText('Risk score: 22')).toBeVisible();
  expect(screen.queryByText('Over the cap of 100')).toBeNull();
});

it('reads out the points that a story adds', async () => {
  await openEasternEurope({
    items: buildEvents(2, { severity: 4, storyId: 'port' }),
  });

  expect(screen.getAllByTestId('event-row').at(-1)).toHaveAccessibleName(
    /^8 points/,
  );
});

it('shows less than 1 point, and not 0, for the day, category and story of an old minor event', async () => {
  await openEasternEurope({
    items: buildEvents(1, { severity: 1, ageHours: 150 }),
  });

  expect(screen.getAllByText('<1')).toHaveLength(3);
});

it('subtracts the points over the cap', async () => {
  await openEasternEurope({ items: buildEvents(25, { severity: 5 }) });

  expect(screen.getByText('Over the cap of 100')).toBeVisible();
  expect(screen.getByText('−25')).toBeVisible();
});

it('gives the same change in the figure and the sentence above the cap', async () => {
  await openEasternEurope({
    items: [
      ...buildEvents(24, { severity: 5, ageHours: 24 }),
      ...buildEvents(10, { severity: 5 }),
    ],
  });

  expect(screen.getByText(/the score rose from 120 to 145/)).toBeVisible();
  expect(screen.getByLabelText('In 24 h: +25')).toBeVisible();
});

it('shows the change as unknown on the first day', async () => {
  await openEasternEurope({ items: buildEvents(5), collectionStartedAt: NOW });

  expect(screen.getByLabelText('In 24 h: –')).toBeVisible();
});

it('opens the source of a deployment', async () => {
  const { links } = await openEasternEurope({
    items: buildEvents(1),
    deployments: [buildDeployment()],
  });

  await pressByRole('link', /Lviv, Ukraine · \d Jan · defence\.example/);

  expect(links.openUrl).toHaveBeenCalledWith('https://defence.example/battery');
});

it('names the operator of a deployment', async () => {
  await openEasternEurope({
    deployments: [buildDeployment({ operatorCode: 'DE' })],
  });

  expect(screen.getByText('Germany: Air defence')).toBeVisible();
});

it('omits the deployments of other theaters', async () => {
  await openEasternEurope({
    items: buildEvents(1),
    deployments: [buildDeployment({ theaterId: 'baltic' })],
  });

  expect(screen.getByText('No deployments reported')).toBeVisible();
});

it('leads to the Feed filtered to its region', async () => {
  await openEasternEurope({
    items: [
      ...buildEvents(1, { title: 'Shelling closes port' }),
      ...buildEvents(1, IN_KHARTOUM),
    ],
  });

  await pressButton('See all: Latest');

  expect(getTab('Feed')).toBeSelected();
  expect(screen.getByTestId('event-row')).toHaveAccessibleName(
    /^Shelling closes port/,
  );
});

it('shares the assessment with its caveat and UTC time', async () => {
  const { links } = await openEasternEurope({
    items: buildEvents(10),
    collectionStartedAt: NOW - 2 * DAY_MS,
  });

  await pressButton('Share');

  expect(links.shareText).toHaveBeenCalledWith({
    title: 'Eastern Europe: At least Guarded, risk score 30 of 100',
    message: expect.stringMatching(
      /All 10 reports.*Provisional: only 46%.*2027-01-08 12:00 UTC/s,
    ),
  });
});

it('has no posture and nothing to share without data', async () => {
  await openEasternEurope({ evaluatedAt: null });

  expect(screen.getByLabelText('Posture: No data')).toBeVisible();
  expect(screen.queryByLabelText('Share')).toBeNull();
});
