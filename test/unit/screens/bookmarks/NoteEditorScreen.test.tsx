import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import {
  advanceTime,
  pressButton,
  renderScreen,
  typeText,
} from '../../../renderApp';

const typeNote = (note: string) => typeText('Your note', note);

beforeEach(async () => {
  const snapshot = buildEvent();
  await renderScreen(createTestDependencies(), 'ItemDetail', {
    eventId: snapshot.id,
    snapshot,
  });
  await pressButton(/Add note/);
});

it('bookmarks the item when its first note is saved', async () => {
  await typeNote('Check wheat');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();
});

it('counts the typed characters', async () => {
  await typeNote('Check wheat');

  expect(screen.getByText('11 / 2,000')).toBeVisible();
});

it('keeps a paste of 2,001 characters whole, and refuses to save it', async () => {
  const note = 'x'.repeat(2001);

  await typeNote(note);

  expect(screen.getByDisplayValue(note)).toBeVisible();
  expect(screen.getByText(/up to 2,000 characters/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('closes without a confirmation dialog when nothing has changed', async () => {
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Details' })).toBeVisible();
});

it('keeps the typed text when the reader declines to discard it', async () => {
  await typeNote('Check wheat');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Check wheat')).toBeVisible();
});

it('creates no bookmark when the typed text is discarded', async () => {
  await typeNote('Check wheat');
  await pressButton('Back');

  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Bookmark' })).toBeVisible();
});

it('asks before the native back gesture discards the typed text', async () => {
  await typeNote('Check wheat');

  fireEvent(screen.getByLabelText('Your note'), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  await advanceTime();

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
