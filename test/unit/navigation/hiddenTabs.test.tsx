import {
  act,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import {
  createFakeEventSource,
  createFakeMapSource,
  createFakeMarketSource,
} from '../../../dev/fakes/fakeSources';
import { selectEventsByWindow } from '../../../src/store/selectors/feedSelectors';
import { MINUTE_MS } from '../../../src/utils/time';
import { buildMapFeature, buildNewsRecord, buildQuote } from '../../builders';
import { createTestDependencies } from '../../createTestDependencies';
import { advanceTime, openTab, renderApp } from '../../renderApp';
import { getRowTitles } from '../../renderFeed';

const TAB_NAMES = ['Overview', 'Map', 'Feed', 'Theaters', 'Markets'];
const NEW_TITLE = 'Air strike kills 20 in Khartoum';

/** Mounts every tab, selects `selectedTabName`, and returns a function that changes the data of all five. */
const mountAllTabs = async (selectedTabName: string) => {
  const records = [buildNewsRecord()];
  const features = [buildMapFeature()];
  const quotes = [buildQuote()];
  const dependencies = createTestDependencies({
    sources: [
      createFakeEventSource('dw', { records }),
      createFakeMapSource('usgs', { features }),
      createFakeMarketSource('yahoo', { quotes }),
    ],
  });
  await renderApp(dependencies);
  for (const tabName of [...TAB_NAMES, selectedTabName]) {
    await openTab(tabName);
  }
  return async () => {
    records.push(buildNewsRecord({ title: NEW_TITLE }));
    features.push(buildMapFeature());
    quotes[0] = buildQuote({ price: 90, updatedAt: Date.now() });
    await advanceTime(6 * MINUTE_MS);
    act(() => dependencies.connectivity.setOnline(false));
  };
};

/** Each render gives a text element a new props object. */
const getHiddenTextProps = () =>
  screen
    .getAllByText(/./, { includeHiddenElements: true })
    .filter(
      element =>
        isHiddenFromAccessibility(element) && element.props.role !== 'img',
    )
    .map(element => element.props);

it.each(['Feed', 'Theaters'])(
  'renders none of the four tabs behind %s on a refresh, a clock tick or a loss of connection',
  async selectedTabName => {
    const changeData = await mountAllTabs(selectedTabName);
    const initialProps = new Set(getHiddenTextProps());

    await changeData();

    const renderedProps = getHiddenTextProps().filter(
      props => !initialProps.has(props),
    );
    expect(initialProps.size).toBeGreaterThan(100);
    expect(renderedProps.map(props => String(props.children))).toEqual([]);
  },
);

it('runs no selector of a hidden tab', async () => {
  const changeData = await mountAllTabs('Markets');
  selectEventsByWindow.resetDependencyRecomputations();

  await changeData();

  expect(selectEventsByWindow.dependencyRecomputations()).toBe(0);
});

it('updates a hidden tab when it is selected again', async () => {
  const changeData = await mountAllTabs('Markets');
  await changeData();

  await openTab('Feed');

  expect(getRowTitles()).toContain(NEW_TITLE);
});
