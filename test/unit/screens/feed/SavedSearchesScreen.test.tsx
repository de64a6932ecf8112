import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, TextInput } from 'react-native';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, buildSavedSearch, NOW } from '../../../builders';
import { advanceTime, pressButton, typeText } from '../../../renderApp';
import {
  getRowTitles,
  renderFeed,
  saveSearch,
  submitSearchName,
  toggleChip,
  typeQuery,
} from '../../../renderFeed';

describe('without saved searches', () => {
  beforeEach(() => renderFeed());

  it('explains the empty list', async () => {
    await pressButton('Saved searches');

    expect(screen.getByText('No saved searches yet')).toBeVisible();
  });

  it('confirms a save after the dialog has closed', async () => {
    await saveSearch('Everything');

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.getByText('Search saved')).toBeOnTheScreen();
  });

  it('hides the confirmation when a dialog opens over it', async () => {
    await saveSearch('Everything');

    await pressButton('Save search');

    expect(screen.queryByText('Search saved')).toBeNull();
  });

  it('confirms a save that follows a rejected name', async () => {
    await saveSearch('Everything');
    await saveSearch('everything');

    await submitSearchName('Anything');

    expect(screen.getByText('Search saved')).toBeOnTheScreen();
  });

  it('saves one search on a double press of Save', async () => {
    await pressButton('Save search');
    await typeText('Name', 'Everything');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    await pressButton('Saved searches');
    expect(screen.getAllByText('Everything')).toHaveLength(1);
  });

  it('suggests a name from the filters', async () => {
    await typeQuery('drone');
    await toggleChip('Conflict');

    await pressButton('Save search');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(
      'Drone · Conflict',
    );
  });

  it('focuses the name field once the dialog is shown', async () => {
    await pressButton('Save search');
    // React Native's Jest preset replaces this native command with a mock function.
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    fireEvent(screen.UNSAFE_getByType(Modal), 'show');

    expect(focus).toHaveBeenCalledTimes(1);
  });

  it('asks for a name that is not blank', async () => {
    await saveSearch('   ');

    expect(screen.getByText('Enter a name')).toBeVisible();
  });

  it('describes the filters of a new search', async () => {
    await typeQuery(' port  strike ');
    await toggleChip('Serious');
    await toggleChip('Conflict');

    await saveSearch('Ports');

    await pressButton('Saved searches');
    expect(
      screen.getByText('“port strike” · Serious · Conflict · 7 d'),
    ).toBeVisible();
  });
});

describe('with two saved searches', () => {
  const renameSearch = async (name: string) => {
    await pressButton('Edit searches');
    await pressButton('Rename Quakes');
    await submitSearchName(name);
  };

  beforeEach(async () => {
    await renderFeed({
      savedSearches: [
        buildSavedSearch({ name: 'Quakes', query: 'earthquake' }),
        buildSavedSearch({ name: 'Shipping', query: 'tanker' }),
      ],
    });
    await pressButton('Saved searches');
  });

  it('renames a search without the gesture', async () => {
    await renameSearch('Tremors');

    expect(screen.getByText('Tremors')).toBeVisible();
    expect(screen.queryByText('Quakes')).toBeNull();
  });

  it('lets a search change the case of its own name', async () => {
    await renameSearch('QUAKES');

    expect(screen.getByText('QUAKES')).toBeVisible();
  });

  it('rejects renaming a search to the name of another', async () => {
    await renameSearch(' shipping ');

    expect(
      screen.getByText('A saved search with this name exists'),
    ).toBeOnTheScreen();
  });

  it('repeats the duplicate-name message on a second attempt', async () => {
    await renameSearch('Shipping');
    await advanceTime(10_000);

    await pressButton('Save');

    expect(
      screen.getByText('A saved search with this name exists'),
    ).toBeOnTheScreen();
  });

  it('has an alert button for each search', () => {
    expect(screen.getAllByRole('button', { name: /alert/i })).toHaveLength(2);
  });

  it('restores a deleted search on Undo', async () => {
    await pressButton('Edit searches');
    await pressButton('Delete Quakes');
    expect(screen.queryByText('Quakes')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('Quakes')).toBeVisible();
  });
});

it('applies the region, time window and severity of a search', async () => {
  await renderFeed({
    events: [
      buildEvent({ title: 'Port closed', severity: 4 }),
      buildEvent({ severity: 3 }),
      buildEvent({ severity: 4, regionId: 'baltic' }),
      buildEvent({ severity: 4, publishedAt: NOW - 30 * HOUR_MS }),
    ],
    savedSearches: [
      buildSavedSearch({
        name: 'Ports',
        regionId: 'eastern-europe',
        window: '24h',
        isSeriousOnly: true,
      }),
    ],
  });
  await pressButton('Saved searches');

  await pressButton(/^Ports/);

  expect(getRowTitles()).toEqual(['Port closed']);
});
