import { getChangeHue } from '../../../../src/components/markets/changeColors';

it.each([
  [0.01, 'green'],
  [-0.01, 'red'],
  [-0.004, 'blue'],
  [null, 'blue'],
])('colors a change of %p as %s', (changePct, expectedHue) => {
  expect(getChangeHue(changePct)).toBe(expectedHue);
});
