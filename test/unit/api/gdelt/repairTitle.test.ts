import { repairTitle } from '../../../../src/api/gdelt/repairTitle';

const DOMAIN = 'lakesidecourier.example';

describe('repairTitle', () => {
  it.each([
    [
      'Floods displace 1 , 200 , 000 , officials say',
      'Floods displace 1,200,000, officials say',
    ],
    ['In 2026 , 300 dams failed', 'In 2026, 300 dams failed'],
    [
      'Magnitude 6 . 1 quake cuts output by 29 %',
      'Magnitude 6.1 quake cuts output by 29%',
    ],
    [
      'U . S . envoy : eight - hour truce ( again ) ? ',
      'U.S. envoy: eight-hour truce (again)?',
    ],
    ['  Storm  hits united kingdom ports ', 'Storm hits UK ports'],
  ])('rejoins %j', (title, expected) => {
    expect(repairTitle(title, DOMAIN)).toBe(expected);
  });

  it.each([
    'Floods close port | Northern Example Evening Democrat - Gazette',
    'Floods close port - The Lakeside Courier',
    'Floods close port – Daily Lakeside Courier',
    'Watch | Floods close port | World News',
    'Floods close port |',
  ])('removes the publisher from %j', title => {
    expect(repairTitle(title, DOMAIN)).toBe('Floods close port');
  });

  it('keeps a hyphenated word that is only part of the domain', () => {
    expect(
      repairTitle('Talks resume on Egypt - Sudan', 'voiceofsudan.example'),
    ).toBe('Talks resume on Egypt-Sudan');
  });
});
