import { screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { buildCountryLocation, EL_OBEID } from '../../../mapBuilders';
import { pressButton, pressByRole } from '../../../renderApp';
import {
  advanceFrames,
  getLayerSwitch,
  getMarkerLabels,
  openLayerSheet,
  pressMap,
  renderEventMap,
} from '../../../renderMap';

const assault = buildEvent({ ...EL_OBEID, title: 'Army repels assault' });
const shelling = buildEvent({
  ...EL_OBEID,
  title: 'Shelling kills 34 at market',
  severity: 5,
  publishedAt: NOW - 5 * HOUR_MS,
});
const talks = buildEvent({
  ...buildCountryLocation('SD'),
  title: 'Mediators propose a pause',
});

const CITY_LABEL =
  'Reported incidents: group of 2. El Obeid, Sudan. Highest severity 5 of 5';
const COUNTRY_LABEL =
  'Reported incidents: Sudan, 1 story that names only the country. Severity 3 of 5';

const getRowTitles = () =>
  screen
    .getAllByTestId('event-row')
    .map(row => row.props.accessibilityLabel.split('. ')[0]);

describe('with stories about a city and about its country', () => {
  const earlierRaid = buildEvent({
    ...EL_OBEID,
    publishedAt: NOW - 5 * DAY_MS,
  });

  beforeEach(() => renderEventMap([assault, shelling, talks, earlierRaid]));

  it('shows a marker and a count by default', () => {
    expect(getMarkerLabels()).toEqual([COUNTRY_LABEL, CITY_LABEL]);
  });

  it('counts both in the layer sheet', async () => {
    await openLayerSheet();

    expect(
      within(getLayerSwitch('Reported incidents')).getByText('3'),
    ).toBeOnTheScreen();
  });

  it('lists both in the list of everything in view', async () => {
    await pressButton('List everything in view');

    expect(getRowTitles()).toHaveLength(3);
  });

  it('opens the stories of the marker, most serious first', async () => {
    await pressButton(CITY_LABEL);

    expect(getRowTitles()).toEqual([shelling.title, assault.title]);
  });

  it('opens the stories of the count', async () => {
    await pressButton(COUNTRY_LABEL);

    expect(getRowTitles()).toEqual([talks.title]);
  });

  it('adds the stories of a longer window to the open sheet', async () => {
    await pressButton(CITY_LABEL);

    await pressByRole('radio', '7 d');

    expect(screen.getByText('3 stories in 7 d')).toBeOnTheScreen();
  });

  it('leads from a story to Item detail', async () => {
    await pressButton(CITY_LABEL);

    await pressButton(/^Shelling kills 34/);

    expect(screen.getByText('Open source')).toBeOnTheScreen();
  });

  it('leads from the sheet to the country', async () => {
    await pressButton(CITY_LABEL);

    await pressButton('Country page: Sudan');
    advanceFrames();

    expect(screen.getByLabelText('Map of Sudan')).toBeOnTheScreen();
  });

  it.each([
    [CITY_LABEL, /^Watch El Obeid/],
    [COUNTRY_LABEL, 'Watch Sudan'],
  ])('offers Watch for %s', async (markerLabel, expectedButtonLabel) => {
    await pressButton(markerLabel);

    expect(screen.getByLabelText(expectedButtonLabel)).toBeOnTheScreen();
  });

  it('lists the latest stories of the conflict zone under a tap', async () => {
    await pressMap([24.5, 18.5]);

    expect(screen.getByText('War in Sudan')).toBeOnTheScreen();
    expect(getRowTitles()).toEqual([
      assault.title,
      talks.title,
      shelling.title,
      earlierRaid.title,
    ]);
  });
});

describe('a cluster of two cities', () => {
  beforeEach(async () => {
    const raid = buildEvent({
      ...EL_OBEID,
      lat: 13.7,
      locationName: 'Bara',
      severity: 5,
      deathCount: 90,
    });
    await renderEventMap([assault, shelling, raid]);
    await pressButton(/^Reported incidents: group of 3/);
  });

  it('is named after the city with the most stories', () => {
    expect(screen.getByText('El Obeid and nearby')).toBeOnTheScreen();
  });

  it('splits from its sheet', async () => {
    await pressButton('Zoom in on these 2 locations');

    expect(getMarkerLabels()).toHaveLength(2);
  });
});
