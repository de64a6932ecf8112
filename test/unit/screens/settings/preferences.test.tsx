import { screen } from '@testing-library/react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../../../../src/theme/colors';
import { MINUTE_MS } from '../../../../src/utils/time';
import { createTestDependencies } from '../../../createTestDependencies';
import {
  advanceTime,
  getTab,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
} from '../../../renderApp';
import { createSpySource, storePreferences } from '../../../settingsFixtures';
import { openSettings } from './openScreens';

const selectOption = async (rowName: RegExp, optionName: string) => {
  await pressButton(rowName);
  await pressByRole('radio', optionName);
};

describe('refresh interval', () => {
  it.each([
    ['1 min', 7],
    ['5 min', 2],
    ['15 min', 1],
  ])(
    'at %s makes %d requests in the first 6 minutes',
    async (optionName, expectedCount) => {
      const source = createSpySource('dw');
      await openSettings(createTestDependencies({ sources: [source] }));

      await pressByRole('radio', optionName);
      await advanceTime(6 * MINUTE_MS);

      expect(source.fetchEvents).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('survives a restart', async () => {
    const dependencies = createTestDependencies();
    await openSettings(dependencies);
    await pressByRole('radio', '15 min');

    await restartApp(dependencies);

    await pressButton('Settings');
    expect(screen.getByRole('radio', { name: '15 min' })).toBeChecked();
  });
});

describe('default map layers', () => {
  const enablePipelines = async () => {
    await pressButton('Settings');
    await pressButton(/Default map layers/);
    await pressByRole('switch', 'Pipelines');
    await pressButton('Back');
    await pressButton('Back');
  };

  it('apply at once to a map that is already open', async () => {
    await renderApp(createTestDependencies());
    await openTab('Map');

    await enablePipelines();

    await pressButton(/Layers/);
    expect(screen.getByRole('switch', { name: /Pipelines/ })).toBeChecked();
  });

  it('survive a restart', async () => {
    const dependencies = createTestDependencies();
    await renderApp(dependencies);
    await enablePipelines();

    await restartApp(dependencies);

    await openTab('Map');
    await advanceTime();
    await pressButton(/Layers/);
    expect(screen.getByRole('switch', { name: /Pipelines/ })).toBeChecked();
  });
});

describe('language', () => {
  it('follows the phone by default', async () => {
    const deviceLocale = {
      getLanguageTags: () => ['fr-CA'],
      uses24HourClock: () => true,
    };

    await renderApp(createTestDependencies({ deviceLocale }));

    expect(getTab('Carte')).toBeVisible();
  });

  it.each([
    ['Español', 'Ajustes'],
    ['Français', 'Réglages'],
    ['Deutsch', 'Einstellungen'],
    ['简体中文', '设置'],
  ])('changes to %s at once', async (languageName, expectedTitle) => {
    await openSettings(createTestDependencies());

    await selectOption(/Language/, languageName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('also changes on the screen below Settings', async () => {
    await openSettings(createTestDependencies());
    await selectOption(/Language/, 'Deutsch');

    await pressButton('Zurück');

    expect(getTab('Karte')).toBeVisible();
  });

  it('survives a restart', async () => {
    const dependencies = createTestDependencies();
    await openSettings(dependencies);
    await selectOption(/Language/, 'Deutsch');

    await restartApp(dependencies);

    expect(getTab('Karte')).toBeVisible();
  });
});

describe('appearance', () => {
  const getTitle = () => screen.getByRole('heading', { name: 'Settings' });

  it('changes at once', async () => {
    await openSettings(createTestDependencies());
    expect(getTitle()).toHaveStyle({ color: LIGHT_COLORS.text });

    await selectOption(/Appearance/, 'Dark');

    expect(getTitle()).toHaveStyle({ color: DARK_COLORS.text });
  });

  it('is passed on to the keyboard and the other system UI', async () => {
    const setSystemAppearance = jest.fn();
    await openSettings(createTestDependencies({ setSystemAppearance }));

    await selectOption(/Appearance/, 'Dark');
    await selectOption(/Appearance/, 'Same as phone');

    expect(setSystemAppearance.mock.calls).toEqual([
      ['system'],
      ['dark'],
      ['system'],
    ]);
  });

  it('survives a restart', async () => {
    const dependencies = createTestDependencies();
    await openSettings(dependencies);
    await selectOption(/Appearance/, 'Dark');

    await restartApp(dependencies);

    await pressButton('Settings');
    expect(getTitle()).toHaveStyle({ color: DARK_COLORS.text });
  });
});

it('warns that every source will be used when the preferences cannot be read', async () => {
  const dependencies = createTestDependencies();
  await storePreferences(dependencies, { disabledSourceIds: ['dw'] });
  jest
    .spyOn(dependencies.userStorage, 'getMany')
    .mockRejectedValue(new Error('Disk I/O error'));

  await renderApp(dependencies);

  expect(screen.getByText(/even those you switched off/)).toBeVisible();
});
