import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildEvent } from '../../../builders';
import { pressButton } from '../../../renderApp';
import { renderFeed, typeQuery } from '../../../renderFeed';

beforeEach(() => renderFeed({ events: [buildEvent()] }));

it('shows the syntax hint when the field is focused', () => {
  fireEvent(screen.getByRole('searchbox'), 'focus');

  expect(screen.getByText(/Sudan OR Chad/)).toBeVisible();
});

it('completes the query with a suggested location', async () => {
  await typeQuery('drone ukr');

  await pressButton('Search for Ukraine');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('drone Ukraine');
});

it('hides the suggestions when the keyboard closes', async () => {
  await typeQuery('ukr');

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(screen.queryByRole('button', { name: /^Search for/ })).toBeNull();
});

it('opens the page of the country that the query names', async () => {
  await typeQuery('ucrania');

  await pressButton(/1 story this week/);

  expect(screen.getByRole('heading', { name: 'Ukraine' })).toBeVisible();
});
