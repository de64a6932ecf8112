import { screen } from '@testing-library/react-native';
import { createTestDependencies } from '../../createTestDependencies';
import { getTab, openTab, pressButton, renderApp } from '../../renderApp';

it.each(['Overview', 'Map', 'Feed', 'Theaters', 'Markets'])(
  'opens Settings from the %s tab',
  async tabName => {
    await renderApp(createTestDependencies());
    await openTab(tabName);

    await pressButton('Settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  },
);

it('returns from Settings to the tab that opened it', async () => {
  await renderApp(createTestDependencies());
  await openTab('Markets');
  await pressButton('Settings');

  await pressButton('Back');

  expect(getTab('Markets')).toBeSelected();
});
