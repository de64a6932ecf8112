import { buildReport, shareStory, deliverEvents } from './storyHelpers';

const FERRY_TITLE = 'Ferry capsizes off Lombok, 14 dead';

// prettier-ignore
it.each([
  ['one incident in other words', FERRY_TITLE, 'Fourteen killed as ferry sinks near Lombok'],
  ['a rising death count', 'Gunmen kill 30 villagers in Nigeria', 'Death toll from Nigeria raid rises to 70'],
  ['close death counts', 'Militants kill 12 traders at Mali cattle market', 'Gunmen on motorbikes raid weekly market in Mali, 13 dead'],
  ['one disaster', 'Floods swamp coastal towns in Peru', 'Peru flooding cuts highway, strands travellers'],
  ['a city and its district', 'Building collapse kills two in New York', 'Brooklyn building collapses, killing three'],
  ['one attack, the first without a country', 'Dairy giant halted by ransomware', 'Ransomware halts Danish dairy giant'],
  ['one attack, the second without a country', 'Ransomware halts Danish dairy giant', 'Dairy giant halted by ransomware'],
  ['one arrest count', 'Chile: 2.140 arrested during protests', 'Police made over 2,000 arrests at protests in Chile, ministry says'],
  ['one day of protests', 'Fresh protests across Chile', 'Protesters fill squares as Chile pension row deepens'],
  ['one coup', 'Soldiers seize power in Togo', 'Togo president ousted in military coup'],
  ['one announcement', 'Moldovan prime minister resigns', 'Moldova’s prime minister quits after losing vote'],
])('joins reports of %s', (_description, first, second) => {
  expect(shareStory(buildReport(first), buildReport(second, 2))).toBe(true);
});

// prettier-ignore
it.each([
  ['cities', 'Drone strike hits power plant in Odesa', 'Drone strike hits power plant in Kharkiv'],
  ['countries', 'Flash floods kill five in Peru', 'Flash floods kill five in Nepal'],
  ['incidents of one war', 'Russian strike hits Kyiv school', 'Kyiv says prisoner swap with Russia is complete'],
  ['operators of a deployment', 'US sends warships to Taiwan Strait', 'China sends warships to Taiwan Strait'],
  ['kinds of disaster', 'Stampede kills 11 in India', 'Factory blast kills 12 in India'],
  ['categories with one death count', 'Bus crash kills 25 in Nigeria', 'Gunmen kill 25 in Nigeria'],
  ['subjects with the same parties', 'Houthis threaten Saudi Arabia', 'Saudi Arabia sanctions Houthis'],
  ['products', 'Acme warns of Gateway zero-day exploited in attacks', 'Initech warns of Mailroom zero-day exploited in attacks'],
  ['protests on one day', 'Clashes as protests sweep across France', 'France: thousands march in Marseille against party congress'],
  ['stages of a protest', 'Mass protests across Chile', 'Chile bans protests'],
  ['subjects in another script', 'Повінь у Карпатах: 12 сіл', 'Протест у Львові: 12 затриманих'],
])('separates reports about different %s', (_description, first, second) => {
  expect(shareStory(buildReport(first), buildReport(second, 2))).toBe(false);
});

it.each([
  ['an explainer', 'Why do ferries keep capsizing off Lombok?', 1],
  ['a consequence', 'Port chief resigns after ferry capsizes off Lombok', 2],
])('separates %s from its incident', (_description, title, severity) => {
  expect(
    shareStory(buildReport(FERRY_TITLE), buildReport(title, 6, { severity })),
  ).toBe(false);
});

it('separates the installments of a daily series', () => {
  const [first, second] = [
    'Shelling kills 3, injures 21 in border towns over past day',
    'Shelling kills 4, injures 34 in border towns over past day',
  ].map((title, day) =>
    buildReport(title, day * 24, { sourceDomain: 'daily.example' }),
  );

  expect(shareStory(first, second)).toBe(false);
});

it('does not match the function words of another language', () => {
  const [first, second] = [
    'La fin de la grève dans le nord du Mali',
    'La fête de la musique dans le nord du Mali',
  ].map(title => buildReport(title, 0, { language: 'fr' }));

  expect(shareStory(first, second)).toBe(false);
});

it('joins the next day’s report that the death count of a strike rose', () => {
  const strike = buildReport('Russian missile strike kills 3 in Kharkiv');
  const update = buildReport(
    'Death toll from Kharkiv missile strike rises to 7',
    22,
  );

  expect(shareStory(strike, update)).toBe(true);
});

it('keeps a retaliation apart from the first strike', () => {
  const [second, first] = deliverEvents([
    buildReport('India strikes Pakistan, killing 26'),
    buildReport('Pakistan strikes India, killing 15', 3),
  ]);

  expect(second.storyId).not.toBe(first.storyId);
});
