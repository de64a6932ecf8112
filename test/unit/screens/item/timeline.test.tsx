import { screen, within } from '@testing-library/react-native';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { pressButton } from '../../../renderApp';
import { renderItem } from './renderItem';

const getTimeline = () => within(screen.getByTestId('timeline'));

it('marks a story of one publisher as "One source"', async () => {
  await renderItem({}, [buildEvent({ storyId: 'port' })]);

  expect(screen.getByText('One source')).toBeVisible();
});

describe('a story of seven publishers', () => {
  const reports = [1, 2, 3, 4, 5, 14].map(ageHours =>
    buildEvent({
      storyId: 'port',
      title: `Report ${ageHours}`,
      sourceDomain: `outlet${ageHours}.example`,
      publishedAt: NOW - ageHours * HOUR_MS,
      deathCount: 15,
    }),
  );
  let dependencies;

  beforeEach(async () => {
    dependencies = await renderItem({ deathCount: 34 }, [
      ...reports,
      buildEvent({ title: 'Report 9' }),
    ]);
  });

  it('has the figures of the whole story', () => {
    for (const label of [
      'First report, 7 Jan: 22:00',
      'Publishers: 7',
      'Reported dead: 34',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
  });

  it('gives the clock times of the newest four reports and the earliest', () => {
    const times = getTimeline()
      .getAllByText(/^\d\d:\d\d$/)
      .map(text => text.props.children);

    expect(times).toEqual(['12:00', '11:00', '10:00', '09:00', '22:00']);
  });

  it('marks the earliest report', () => {
    const row = screen.getByRole('button', { name: /Report 14/ });

    expect(within(row).getByText('Earliest')).toBeVisible();
  });

  it('marks the change of the death count', () => {
    expect(getTimeline().getByText('Toll 15 → 34')).toBeVisible();
  });

  it('lists the other reports on request', async () => {
    await pressButton(/2 more reports/);

    expect(getTimeline().getAllByText(/^Report \d/)).toHaveLength(6);
  });

  it('opens the source of a report', async () => {
    await pressButton('Open on outlet2.example');

    expect(dependencies.links.openUrl).toHaveBeenCalledWith(reports[1].url);
  });

  it('opens the detail of a report', async () => {
    await pressButton(/Report 2/);

    expect(screen.getByRole('heading', { name: 'Report 2' })).toBeVisible();
  });
});
