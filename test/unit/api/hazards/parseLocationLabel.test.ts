import { parseLocationLabel } from '../../../../src/api/hazards/parseLocationLabel';

describe('parseLocationLabel', () => {
  it.each([
    ['48 km E of Sampleton, Taiwan', 122, 'TW', '48 km E of Sampleton'],
    ['Sample Islands, Japan region', 142, 'JP', 'Sample Islands'],
    ['5 km N of Lebanon, Oregon', -123, 'US', '5 km N of Lebanon, Oregon'],
    [
      '5 km N of Sampleton, New Mexico',
      -104,
      'US',
      '5 km N of Sampleton, New Mexico',
    ],
    ['5 km N of Sampleton, CA', -118, 'US', '5 km N of Sampleton, CA'],
    ['5 km N of Sampleton, B.C., MX', -115, 'MX', '5 km N of Sampleton, B.C.'],
    ['5 km N of Sampleton, Georgia', -83, 'US', '5 km N of Sampleton, Georgia'],
    ['5 km N of Sampleton, Georgia', 44, 'GE', '5 km N of Sampleton'],
    ['Fiji region', 179, 'FJ', null],
    ['south of Panama', -82, null, 'south of Panama'],
    ['West Chile Rise', -98, null, 'West Chile Rise'],
    ['', 0, null, null],
  ])('parses %j at longitude %i', (label, lon, countryCode, locationName) => {
    expect(parseLocationLabel(label, { lat: 0, lon })).toEqual({
      countryCode,
      locationName,
    });
  });
});
