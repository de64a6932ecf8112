import { seas } from '../../../../src/assets/geo/mapLabels.json';
import { getAreaName } from '../../../../src/domain/locations/areaNames';

it('has a translation for every sea on the map', () => {
  expect(seas.filter(({ name }) => getAreaName(name, 'zh') === name)).toEqual(
    [],
  );
});
