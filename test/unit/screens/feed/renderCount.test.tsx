import { screen } from '@testing-library/react-native';
import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildNewsRecord, NOW } from '../../../builders';
import { advanceTime, pullToRefresh } from '../../../renderApp';
import { getRowTitles, renderFeed, typeQuery } from '../../../renderFeed';

const RECENT_TITLE = 'Drone strike hits depot in Odesa';

const renderThreeRows = async () => {
  const records = [
    buildNewsRecord({ title: RECENT_TITLE, publishedAt: NOW - 5 * MINUTE_MS }),
    buildNewsRecord({
      title: 'Shelling hits market in Khartoum',
      publishedAt: NOW - 2 * HOUR_MS,
    }),
    buildNewsRecord({
      title: 'Ransomware halts Rotterdam terminal',
      publishedAt: NOW - 3 * HOUR_MS,
    }),
  ];
  const source = createFakeEventSource('dw', { records });
  await renderFeed({ sources: [source] });
  expect(getRowTitles()).toHaveLength(3);
  return { records, source };
};

/**
 * Returns a function that lists which of `texts` have been rendered again since
 * this call. Each render gives a text element a new props object.
 */
const trackRenders = (texts: string[]) => {
  const getProps = (text: string) => screen.getByText(text).props;
  const initialProps = texts.map(getProps);
  return () =>
    texts.filter((text, index) => getProps(text) !== initialProps[index]);
};

it('renders no remaining row again on a keystroke', async () => {
  await renderThreeRows();
  const expectedTitles = [RECENT_TITLE, 'Shelling hits market in Khartoum'];
  const getRenderedTexts = trackRenders(expectedTitles);

  await typeQuery('hit');

  expect(getRowTitles()).toEqual(expectedTitles);
  expect(getRenderedTexts()).toEqual([]);
});

it('renders no other filter again on a keystroke', async () => {
  await renderThreeRows();
  const getRenderedTexts = trackRenders(['Conflict', 'All regions']);

  await typeQuery('h');

  expect(getRenderedTexts()).toEqual([]);
});

it('renders only the row whose age label changes as the clock ticks', async () => {
  await renderThreeRows();
  const getRenderedTexts = trackRenders([
    ...getRowTitles(),
    'Today',
    '3 items in total',
  ]);

  await advanceTime(MINUTE_MS);

  expect(getRenderedTexts()).toEqual([RECENT_TITLE]);
});

it('renders no row again on a refresh that brings nothing new', async () => {
  const { source } = await renderThreeRows();
  const fetchEvents = jest.spyOn(source, 'fetchEvents');
  const getRenderedTexts = trackRenders([
    ...getRowTitles(),
    'Today',
    '3 items in total',
  ]);

  await pullToRefresh();

  expect(fetchEvents).toHaveBeenCalledTimes(1);
  expect(getRenderedTexts()).toEqual([]);
});

it('renders no existing row again on a refresh that brings a new item', async () => {
  const { records } = await renderThreeRows();
  const getRenderedTexts = trackRenders(getRowTitles());
  records.push(buildNewsRecord({ title: 'Floods displace thousands in Peru' }));

  await pullToRefresh();

  expect(getRowTitles()).toHaveLength(4);
  expect(getRenderedTexts()).toEqual([]);
});
