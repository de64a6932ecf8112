import { screen } from '@testing-library/react-native';
import { version } from '../../../../package.json';
import { createTestDependencies } from '../../../createTestDependencies';
import { pressButton, pressByRole } from '../../../renderApp';
import { openSettings } from './openScreens';

it('states that no data is collected, and what providers see', async () => {
  await openSettings(createTestDependencies());

  expect(screen.getByText('Terrabrief collects no data')).toBeVisible();
  expect(screen.getByText(/Apple or Google, see its IP address/)).toBeVisible();
});

it('shows the version in package.json', async () => {
  await openSettings(createTestDependencies());

  expect(screen.getByText(`Terrabrief · Version ${version}`)).toBeVisible();
});

it.each([
  [/Website of The GDELT Project/, 'https://www.gdeltproject.org/'],
  [/Licence of GeoNames/, 'https://creativecommons.org/licenses/by/4.0/'],
  [/Licence of mledoze/, 'https://opendatacommons.org/licenses/odbl/1-0/'],
])('has the required link %s', async (linkName, expectedUrl) => {
  const dependencies = createTestDependencies();
  await openSettings(dependencies);
  await pressButton('Credits and licences');

  await pressByRole('link', linkName);

  expect(dependencies.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('shows the full license text of the font', async () => {
  await openSettings(createTestDependencies());
  await pressButton('Credits and licences');
  await pressButton('Licence texts');

  await pressButton('Inter');

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeVisible();
});
