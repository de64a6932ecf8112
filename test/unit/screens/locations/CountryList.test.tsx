import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../builders';
import { IN_SIDON } from '../../../locationBuilders';
import {
  pressButton,
  pressByRole,
  renderTab,
  typeText,
} from '../../../renderApp';
import { prepareDependencies } from './prepareDependencies';

const renderCountries = async events => {
  await renderTab(await prepareDependencies({ events }), 'Theaters');
  await pressByRole('radio', 'Countries');
};

it('lists the most affected country first', async () => {
  await renderCountries([
    buildEvent(),
    buildEvent({ ...IN_SIDON, severity: 5 }),
  ]);

  const [firstName] = screen.getAllByText(/^(Lebanon|Ukraine)$/);

  expect(firstName).toHaveTextContent('Lebanon');
});

it('opens the page of a city that a search finds', async () => {
  await renderCountries([buildEvent()]);

  await typeText('Search countries and cities', 'Kiev');
  await pressButton(/^Kyiv, Ukraine/);

  expect(screen.getByText('Ukraine · within 50 km')).toBeOnTheScreen();
});
