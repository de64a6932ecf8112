import { locateText } from '../../../../src/domain/headlines/locateText';
import { analyzeTitle } from './analyzeTitle';

describe.each<[string, [string, string | null][]]>([
  [
    'names that contain or equal another',
    [
      ['Floods cut off villages in South Sudan', 'SS'],
      ['Landslide blocks highway in Papua New Guinea', 'PG'],
      ['Gunmen raid market in northern Nigeria', 'NG'],
      ['Convoy ambushed in western Niger', 'NE'],
      ['Boat capsizes in Niger State', 'NG'],
      ['Protesters fill Tbilisi as Georgia debates media bill', 'GE'],
      ['Tornado damages homes near Atlanta, Georgia', 'US'],
      ['Floods close roads in Georgia', null],
      ['Militias clash in Tripoli', 'LY'],
      ['Riots shake Tripoli in northern Lebanon', 'LB'],
    ],
  ],
  [
    'names of people, storms and publishers',
    [
      ['Coach Jordan Examplewood Extends Contract', null],
      ['Chad Sampleton Named Head Of Library Board', null],
      ['Flash Floods In Jordan Close Desert Road', 'JO'],
      ['Chad closes border crossing', 'TD'],
      ['Victoria Sampleton leads protest', null],
      ['Hurricane Sofia strengthens', null],
      ['Browsers revoke stolen CA certificates', null],
      ['Hackers leak archive, New York Times reports', null],
    ],
  ],
  [
    'actors and speakers',
    [
      ['Turkey carries out air strikes in northern Iraq', 'IQ'],
      ['Kharkiv hit overnight by drones launched from Russia', 'UA'],
      ['Norway condemns shelling of clinic in Sudan', 'SD'],
      ['Ukrainian drones hit Russian refinery', 'RU'],
      ['Iran-backed militia shells Syrian village', 'SY'],
      ["No shift in Russia's stance on war, Zelensky says", 'UA'],
      ['Finland finds drone near Russian border', 'FI'],
      ['Iran war live: Houthis announce truce', 'YE'],
      ['Russian missile strike wounds four', null],
      ['Chinese hackers exploit router flaw', null],
      ['Belgium probes port cyberattack blamed on Iran', 'BE'],
      ['Kuwait downs drones targeting US base', 'KW'],
      ['One hurt in Ukrainian shelling of Kursk border town', 'RU'],
      ['Latvia to lay mines along border with Russia', 'LV'],
      ['Austria: students copy protests seen in Spain', 'AT'],
      ['Al-Shabaab militants raid quarry in Examplewen, Kenya', 'KE'],
      ["Drones hit Russia's Black Sea port", 'RU'],
    ],
  ],
  [
    'disputed territories',
    [
      ['Explosions heard in Russian-occupied Crimea', 'UA'],
      ['Drones strike Sevastopol', 'UA'],
    ],
  ],
  [
    'typography',
    [
      ['Wildfire smoke blankets U.S. towns', 'US'],
      ['Wildfire survivors: help us rebuild', null],
      ['CAR BOMB WOUNDS FIVE', null],
      ['ROCKETS HIT GRAIN DEPOT NEAR KHERSON!', 'UA'],
      ['Floods hit Côte d’Ivoire’s cocoa belt', 'CI'],
      ['Gangs attack Port - au - Prince suburb', 'HT'],
      ['Air strikes hit Sana’a', 'YE'],
    ],
  ],
])('country with %s', (_description, cases) => {
  it.each(cases)('"%s" is in %s', (title, expected) => {
    expect(analyzeTitle(title).location?.countryCode ?? null).toBe(expected);
  });
});

describe('precision', () => {
  it.each([
    ['Drones hit Odessa', 'Odesa', 'city'],
    ["Blast in Russia's Belgorod", 'Belgorod', 'city'],
    ['Shelling in Kharkiv region', 'Kharkiv', 'region'],
    ['Tanker attacked in Red Sea', 'Red Sea', 'sea'],
    ['Italy: two hurt after blast near Turin', 'Turin', 'city'],
    ['Tehran rejects ceasefire', 'Iran', 'country'],
    ['Strikes across Ukraine as envoys reach Lviv', 'Ukraine', 'country'],
  ])('"%s" resolves to %s as a %s', (title, name, precision) => {
    expect(analyzeTitle(title).location).toMatchObject({ name, precision });
  });
});

describe('summary', () => {
  it('fills a missing location', () => {
    const summary = 'Russian forces fired on a village near Kherson.';

    expect(
      analyzeTitle('Russian shelling wounds two', { summary }).location?.name,
    ).toBe('Kherson');
  });

  it.each([
    ['The flaws are in Aruba switches and access points.', null],
    ['A clinic in Aruba was among the victims.', 'AW'],
  ])('of cyber news, "%s", gives %s', (summary, expected) => {
    const { location } = analyzeTitle('Hackers exploit two flaws', { summary });

    expect(location?.countryCode ?? null).toBe(expected);
  });

  it('does not override the title', () => {
    const summary = 'Officials spoke in Geneva.';

    expect(analyzeTitle('Floods hit Peru', { summary }).location?.name).toBe(
      'Peru',
    );
  });

  it('is ignored if it names several countries', () => {
    const summary = 'Victims were found in Brazil and in Japan.';

    expect(
      analyzeTitle('Ransomware gang leaks shipping records', { summary })
        .location,
    ).toBeNull();
  });
});

describe('locateText', () => {
  it.each([
    ['Alaska', 'US'],
    ['Fiji region', 'FJ'],
    ['south of the Kermadec Islands', 'NZ'],
    ['Puerto Rico', 'PR'],
  ])('locates "%s" in %s', (text, expected) => {
    expect(locateText(text)?.countryCode).toBe(expected);
  });

  it('returns null for a text without a toponym', () => {
    expect(locateText('southern Mid-Atlantic Ridge')).toBeNull();
  });
});

describe('a name followed by a state or province', () => {
  it.each([
    ['Tornado destroys 30 homes in Lebanon, Tennessee', 'Tennessee', 'US'],
    ['Train derailment sparks chemical fire in Palestine, TX', 'Texas', 'US'],
    ['Flooding closes schools in London, Ontario', 'London', 'CA'],
    ['Paris, Tenn., hit by ice storm', 'Tennessee', 'US'],
    ['Floods in Portland, Maine', 'Maine', 'US'],
    ['Floods in Houston, Texas', 'Houston', 'US'],
    ['Fire in Rome, Georgia', 'Georgia', 'US'],
    ['Fire in Rome, N.Y.', 'New York State', 'US'],
    ['Floods in Victoria, Texas', 'Texas', 'US'],
    ['Fire in Vancouver, Washington', 'Vancouver', 'US'],
    ['Gales batter Perth, Scotland', 'Scotland', 'GB'],
  ])('in "%s" is %s, %s', (title, name, countryCode) => {
    expect(analyzeTitle(title).location).toMatchObject({ name, countryCode });
  });

  it.each([
    ['Riots in Tbilisi, Georgia', 'GE'],
    ['Storms hit Mexico, Texas and Louisiana', 'MX'],
    ['Tehran, Washington edge towards truce', 'IR'],
    ['Floods in Jordan, in pictures', 'JO'],
  ])('in "%s" is not qualified, and stays in %s', (title, expected) => {
    expect(analyzeTitle(title).location?.countryCode).toBe(expected);
  });
});

describe('dateline', () => {
  it.each([
    'Taipei, Oct. 16 (Agency) The quake struck near Hualien.',
    'SEOUL, Jan. 8 (Agency) -- The quake struck near Hualien.',
    'MANILA, Philippines — The quake struck near Hualien.',
    'ISLAMABAD: The quake struck near Hualien.',
  ])('of "%s" is not the location', summary => {
    expect(analyzeTitle('Quake shakes coast', { summary }).location?.name).toBe(
      'Hualien',
    );
  });
});
