import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
} from '../../../createTestDependencies';
import { buildCountryLocation } from '../../../mapBuilders';
import { pressButton, renderScreen, typeText } from '../../../renderApp';
import {
  advanceFrames,
  getMarkerLabels,
  isPositionInView,
  renderEventMap,
} from '../../../renderMap';

const protest = buildEvent({
  title: 'Marchers block the capital',
  category: 'unrest',
  lat: -12.04,
  lon: -77.03,
  locationName: 'Lima',
  countryCode: 'PE',
  regionId: null,
});

describe('search', () => {
  const searchMap = async (text: string) => {
    await renderEventMap([protest]);
    await pressButton('Search the map');
    await typeText('Country or city', text);
  };

  it.each([
    ['perú', /^Peru\b/],
    ['lima', /^Lima\b/],
  ])('goes to the result for "%s"', async (text, resultName) => {
    await searchMap(text);

    await pressButton(resultName);

    expect(isPositionInView([protest.lon, protest.lat])).toBe(true);
  });

  it('lists the stories of the result', async () => {
    await searchMap('Peru');

    await pressButton(/^Peru\b/);

    expect(screen.getByText(protest.title)).toBeOnTheScreen();
  });

  it('shows a caveat for a location without reports', async () => {
    await searchMap('Bhutan');

    await pressButton(/^Bhutan/);

    expect(
      screen.getByText(/^No reports does not mean that nothing happened/),
    ).toBeOnTheScreen();
  });

  it('shows a message when nothing matches', async () => {
    await searchMap('Qqqq');

    expect(screen.getByText('No country or city found')).toBeOnTheScreen();
  });
});

describe('a mini-map', () => {
  const renderPage = async (routeName: string, params: object) => {
    const dependencies = createTestDependencies();
    await storeEvents(dependencies, {
      items: [
        { ...protest, publishedAt: NOW - 5 * DAY_MS },
        buildEvent(buildCountryLocation('PE')),
      ],
    });
    await renderScreen(dependencies, routeName, params);
    advanceFrames();
  };
  const peru = { location: { kind: 'country', countryCode: 'PE' } };

  it.each([
    ['ItemDetail', { eventId: protest.id }],
    ['LocationDetail', peru],
  ])(
    'on %s opens the Map tab at its five-day-old story',
    async (routeName, params) => {
      await renderPage(routeName, params);

      await pressButton('Open map');

      expect(getMarkerLabels()).toContainEqual(
        expect.stringContaining(protest.title),
      );
    },
  );

  it('of a conflict zone opens the Map tab at the zone', async () => {
    await renderPage('FeatureDetail', { featureId: 'zone:haiti' });

    await pressButton('Open map');

    expect(isPositionInView([-72.3, 18.5])).toBe(true);
  });

  it('of a country counts the stories that it cannot locate', async () => {
    await renderPage('LocationDetail', peru);

    expect(
      screen.getByText('1 story names only the country'),
    ).toBeOnTheScreen();
  });
});
