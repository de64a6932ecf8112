import { screen } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import {
  BEIRUT,
  buildWatchedLocation,
  IN_LEBANON_ONLY,
  IN_SIDON,
  IN_TYRE,
  LEBANON,
  LEBANON_ADVISORY,
  LEBANON_OUTAGE,
  SUDAN,
} from '../../../locationBuilders';
import { pressButton, pressByRole, renderScreen } from '../../../renderApp';
import { mountDeferredContent } from './mountDeferredContent';
import { prepareDependencies } from './prepareDependencies';

const renderLocation = async (location, storedData = {}) => {
  const dependencies = await prepareDependencies(storedData);
  const store = await renderScreen(dependencies, 'LocationDetail', {
    location,
  });
  await mountDeferredContent();
  return { ...dependencies, store };
};

const getSharedMessage = async ({ links }) => {
  await pressButton('Share');
  return links.shareText.mock.calls[0][0].message;
};

describe('a country', () => {
  it('counts its serious stories', async () => {
    const events = [
      buildEvent({ ...IN_SIDON, severity: 4 }),
      buildEvent(IN_TYRE),
      buildEvent({ severity: 5 }),
    ];

    await renderLocation(LEBANON, { events });

    expect(screen.getByLabelText('Serious, 7 d: 1')).toBeOnTheScreen();
  });

  it('shows a serious story that newer ones have displaced', async () => {
    const serious = buildEvent({
      ...IN_TYRE,
      severity: 5,
      publishedAt: NOW - DAY_MS,
    });
    const newer = Array.from({ length: 4 }, () => buildEvent(IN_SIDON));

    await renderLocation(LEBANON, { events: [...newer, serious] });

    expect(screen.getByText(serious.title)).toBeOnTheScreen();
  });

  it('does not present the absence of reports as safety', async () => {
    await renderLocation(LEBANON);

    expect(screen.getByText(/does not mean that it is safe/)).toBeOnTheScreen();
  });

  it('does not claim 7 days without reports after one day of collection', async () => {
    await renderLocation(LEBANON, { collectionStartedAt: NOW - DAY_MS });

    expect(
      screen.getByText('No news reports received so far'),
    ).toBeOnTheScreen();
  });

  it('marks the days whose news was not collected', async () => {
    await renderLocation(LEBANON, {
      events: [buildEvent(IN_SIDON)],
      collectionStartedAt: NOW - HOUR_MS,
    });

    expect(screen.getAllByLabelText(/: not fully collected$/)).toHaveLength(6);
  });

  it('opens the page of a travel advisory', async () => {
    const { links } = await renderLocation(LEBANON, {
      advisories: [LEBANON_ADVISORY],
    });

    await pressByRole('link', /Avoid all travel/);

    expect(links.openUrl).toHaveBeenCalledWith(LEBANON_ADVISORY.url);
  });

  it('calls the advice of an issuer without data unknown', async () => {
    await renderLocation(LEBANON, { advisories: [LEBANON_ADVISORY] });

    expect(
      screen.getByText('United States · not downloaded yet'),
    ).toBeOnTheScreen();
  });

  it('names an ongoing war without any report', async () => {
    await renderLocation(SUDAN);

    expect(screen.getByText('Ongoing war')).toBeOnTheScreen();
  });

  it('lists an internet outage', async () => {
    await renderLocation(LEBANON, { outages: [LEBANON_OUTAGE] });

    expect(screen.getByText(/^IODA · ongoing/)).toBeOnTheScreen();
  });

  it('switches a local feed on', async () => {
    const { store } = await renderLocation(SUDAN);

    await pressByRole('switch', /Sudan Tribune/);

    expect(store.getState().preferences.enabledSourceIds).toHaveLength(1);
  });

  it('switches no source on when it is watched', async () => {
    const { store } = await renderLocation(SUDAN);

    await pressButton('Watch Sudan');

    expect(store.getState().preferences.enabledSourceIds).toEqual([]);
  });
});

describe('a city', () => {
  it('lists a country-only report without counting it', async () => {
    const event = buildEvent(IN_LEBANON_ONLY);

    await renderLocation(BEIRUT, { events: [event] });

    expect(screen.getByText(event.title)).toBeOnTheScreen();
    expect(screen.getByLabelText('Stories, 7 d: 0')).toBeOnTheScreen();
  });

  it('uses the radius with which it is watched', async () => {
    const event = buildEvent(IN_TYRE);
    const watchlist = [buildWatchedLocation(BEIRUT, { radiusKm: 100 })];

    await renderLocation(BEIRUT, { events: [event], watchlist });

    expect(screen.getByText(event.title)).toBeOnTheScreen();
  });
});

describe('the shared text', () => {
  it('links to the main stories', async () => {
    const event = buildEvent({ ...IN_SIDON, severity: 4 });

    const app = await renderLocation(LEBANON, { events: [event] });

    expect(await getSharedMessage(app)).toContain(event.url);
  });

  it('names the issuer and date of travel advice', async () => {
    const app = await renderLocation(LEBANON, {
      advisories: [LEBANON_ADVISORY],
    });

    expect(await getSharedMessage(app)).toContain(
      'Avoid all travel (Canada · issued 2 Jan)',
    );
  });

  it('states that its counts are provisional', async () => {
    const app = await renderLocation(LEBANON, {
      collectionStartedAt: NOW - DAY_MS,
    });

    expect(await getSharedMessage(app)).toContain('Provisional');
  });
});
