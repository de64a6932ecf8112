import { computeSeverity } from '../../../../src/domain/headlines/severity/computeSeverity';
import { analyzeTitle } from './analyzeTitle';

describe('computeSeverity', () => {
  it.each([
    [-20, 5],
    [-7, 5],
    [-6.9, 4],
    [-5, 4],
    [-3, 3],
    [-1, 2],
    [-0.9, 1],
    [10, 1],
  ])('maps a conflict tone of %d to %d', (tone, expected) => {
    expect(computeSeverity(tone, 'conflict')).toBe(expected);
  });

  it.each([
    ['disaster', 5],
    ['unrest', 4],
    ['cyber', 4],
    ['breaking', 1],
  ] as const)('caps %s at %d', (category, expected) => {
    expect(computeSeverity(-10, category)).toBe(expected);
  });
});

describe.each<[string, [string, number][]]>([
  [
    'death counts',
    [
      ['Air strike kills 10 at market', 5],
      ['Air strike kills nine at market', 4],
      ['Dozens dead in landslide', 5],
      ['Avalanche claims 14 lives', 5],
      ['Earthquake kills 1,200', 5],
      ['Toll from shelling of river town on Monday rises to 31', 5],
      ['Shelling kills two, injures 40', 4],
      ['40 injured and two dead in shelling', 4],
      ['Shelling kills 12-year-old', 4],
      ['Eleven people, including a nurse, killed in shelling', 5],
      ['Militia of 30 beats driver to death', 4],
      ['Hiker dies at 64 in avalanche', 4],
      ['Militia kills 1,200 in massacre', 5],
      ['F-16 pilot killed in missile attack', 4],
    ],
  ],
  [
    'a fresh death count beside a cue',
    [
      ['Mother and her children among 30 killed in Gaza air strike', 5],
      ['Earthquake death toll in Iran surpasses 200', 5],
      ['Air strike on funeral kills 30', 5],
      ['Experts say landslide killed 40', 5],
      ['Air strikes kill 1,200 in Lebanon', 5],
      ['Nuclear strike kills thousands in Kyiv', 5],
    ],
  ],
  [
    'negated and denied deaths',
    [
      ['Nobody killed as rocket hits empty warehouse in Haifa', 3],
      ['No deaths or injuries after earthquake shakes Crete', 3],
      ['No one was hurt or killed in drone attack on Odesa', 3],
      ['Zero fatalities reported as tornado hits Ohio', 3],
      ['Missile hits Haifa without causing deaths', 3],
      ['Rocket hits Haifa but kills no one', 3],
      ['Rocket hits Haifa, killing nobody', 3],
      ['Commander was not killed in ambush, army says', 3],
      ['Army denies that 40 soldiers were killed in Borno ambush', 2],
      ['Army rejects claim that ambush killed 40 soldiers', 2],
      ['Report of 40 dead in air strike is false', 2],
    ],
  ],
  [
    'unexplained explosions',
    [
      ['Four explosions heard near Erbil airport, cause unknown', 3],
      ['Loud blasts reported across Isfahan, residents say', 3],
      ['Series of blasts shakes Kabul overnight', 3],
      ['Explosion reported near Doha', 3],
      ['Residents hear loud bangs over Tabriz', 3],
      ['Mystery blast rattles windows in Baku', 3],
    ],
  ],
  [
    'incidents without deaths',
    [
      ['Drone strike damages bridge', 3],
      ['Missile attack leaves city without power', 4],
      ['Army launches ground offensive', 5],
    ],
  ],
  [
    'reactions and background',
    [
      ['Envoy condemns air strike that killed 30', 2],
      ['Envoy urges calm as air strike kills 30', 5],
      ['General warns missile attack could kill hundreds', 2],
      ['Crowds protest after crash that killed 20', 3],
      ['Crowds protest over power cuts', 3],
      ['Riot over bread prices leaves three dead', 4],
      ['Envoy visits Chad; shelling wounds farmers', 3],
      ['Truce falters in Taiz, at least 20 killed', 5],
      ['Envoy condemns air strike, which killed 30', 2],
      ['Riots spread with over 20 dead', 4],
      ['Despite truce, shelling wounds farmers', 3],
      ['Ceasefire frays when air strike kills 12', 5],
      ['Norway sanctions chip dealers as air strikes intensify', 2],
      ['Ferry line trims timetable amid missile attacks', 2],
      ['Peru protests: Minister meets union leaders', 2],
      ['Peru protests: Highways at a standstill', 3],
      ['Mayor says shelling has damaged a school', 3],
    ],
  ],
  [
    'aftermath and non-incidents',
    [
      ['Forty cadets killed in air strike laid to rest', 2],
      ['Gaza volunteers sort bodies in the rubble', 2],
      ['Ten years after quake that killed 90, town thrives', 2],
      ['Navy fires missiles in naval drill', 2],
      ['Large protests expected in Lima', 2],
      ['Quake shakes Lima, tsunami expected', 3],
      ['Air strike kills 20 jailed migrants', 5],
    ],
  ],
  [
    'commentary and tallies',
    [
      ['Why the ceasefire failed', 1],
      ['Is the war spreading to the border?', 1],
      ['Air strikes have killed 400 since March', 1],
      ['Cholera deaths reach 300', 1],
      ['Heatwave claims 9,000 lives', 1],
      ['Peru protests: "We want a voice for the south"', 1],
      ['The long shadow of the civil war', 1],
      ['A drone strike damages a bridge', 3],
      ['Militia kills 30 in town with cholera outbreak', 5],
      ['Landslide kills 30: what to know', 5],
      ['WHO confirms cholera outbreak', 3],
      ['Quake shakes Mazar-i-Sharif', 3],
      ['Deadliest air strike since March kills 40', 5],
    ],
  ],
])('severity of %s', (_description, cases) => {
  it.each(cases)('"%s" is %d', (title, expected) => {
    expect(analyzeTitle(title).severity).toBe(expected);
  });
});

describe('queriedTone', () => {
  it('sets the severity of an incident', () => {
    expect(
      analyzeTitle('Drone strike damages bridge', { queriedTone: -7 }).severity,
    ).toBe(5);
  });

  it('leaves a headline without an incident at severity 2', () => {
    expect(
      analyzeTitle('Envoys resume ceasefire talks', { queriedTone: -7 })
        .severity,
    ).toBe(2);
  });
});

it('keeps the severity of a death count whatever the queried tone', () => {
  expect(
    analyzeTitle('Air strike kills 40', { queriedTone: -3 }).severity,
  ).toBe(5);
});

describe('a report of no harm', () => {
  it('lowers a strong earthquake to an incident', () => {
    expect(
      analyzeTitle('Magnitude 7.2 quake off Fiji, no damage').severity,
    ).toBe(3);
  });

  it('does not lower an escalation', () => {
    expect(
      analyzeTitle('No casualties as Peru fires missiles at Chile').severity,
    ).toBe(5);
  });
});
