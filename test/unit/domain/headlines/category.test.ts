import { analyzeTitle } from './analyzeTitle';

describe.each([
  [
    'whole words',
    [
      ['Software studio collects design award in Warsaw', 'breaking'],
      ['Grocer ends coupon scheme after senator complains', 'breaking'],
      ['Shelling resumes as war enters another winter', 'conflict'],
    ],
  ],
  [
    'the senses of "strike"',
    [
      ['Ferry operator strikes deal for two new boats', 'breaking'],
      ['Tram drivers begin strike over pay in Lisbon', 'unrest'],
      ['Nigerian doctors strike for a third week', 'unrest'],
      ['Earthquake strikes off northern Chile', 'disaster'],
      ['Drone strike sets fuel depot alight in Odesa', 'conflict'],
      [
        'Mayor strikes deal for generators after missile attack on Kharkiv',
        'conflict',
      ],
    ],
  ],
  [
    'the senses of "fire"',
    [
      ['Tank fire kills three near Rafah', 'conflict'],
      ['Hotel fire kills three in Lyon', 'disaster'],
      ['Police fire on crowd outside parliament', 'unrest'],
      ['Minister under fire over damaged homes', 'breaking'],
    ],
  ],
  [
    'commemorations and accidents',
    [
      [
        'Veterans lay wreaths on 80th anniversary of harbour bombing',
        'breaking',
      ],
      ['Four killed as coach leaves mountain road in Lebanon', 'breaking'],
      ['Bus overturns in Yemen, killing 14', 'disaster'],
      ['Missiles hit Dnipro on anniversary of invasion, six dead', 'conflict'],
    ],
  ],
  [
    'figurative uses',
    [
      ['Trade war threatens olive growers', 'breaking'],
      ['Governor wins by a landslide', 'breaking'],
      ['Chef dies of heart attack', 'breaking'],
      ['Revellers flood streets at midnight', 'breaking'],
      ['Nurses get pay rise in March', 'breaking'],
    ],
  ],
  [
    'competing terms',
    [
      ['Ransomware attack cripples army payroll', 'cyber'],
      ['Protesters attack tax office', 'unrest'],
      [
        'Shipbuilder wins contract to develop missile boat for navy',
        'breaking',
      ],
    ],
  ],
  [
    'weak terms',
    [
      ['Microsoft fixes Windows server bug', 'breaking'],
      ['Blast near Kandahar market kills nine', 'conflict'],
      ['Explosion at chemical factory kills nine', 'disaster'],
    ],
  ],
  [
    'settings without an event',
    [
      ['Navy shows missile and drone on new warship', 'breaking'],
      ['Navy warship destroys drone near Socotra', 'conflict'],
      ['Cloud router firmware gets new admin app', 'breaking'],
      ['Rogue app drains crypto wallets', 'cyber'],
      ['Coach driver killed in car crash', 'breaking'],
      ['Villages evacuated as river tops dam', 'disaster'],
    ],
  ],
  [
    'the subject before its cause',
    [
      ['Protests grow over air strikes and shelling in Gaza', 'unrest'],
      ['Air strike kills 12 in Taiz, sparking protests', 'conflict'],
      ['Hackers deface Ukraine army portal as war grinds on', 'cyber'],
      ['Fire engulfs depot after Russian drone attack on Odesa', 'conflict'],
    ],
  ],
  [
    'crime and courts',
    [
      ['Four shot and killed at Ohio house party', 'breaking'],
      ['Four shot and killed at Somali checkpoint', 'conflict'],
      ['Shopper dies in knife attack', 'breaking'],
      ['Yemen court upholds death sentence for poisoner', 'breaking'],
    ],
  ],
  [
    'a topic that is only background',
    [
      ['Stocks slide amid air strikes and shelling', 'breaking'],
      ['Cup match moved amid riots', 'breaking'],
      ['Schools close amid riots', 'unrest'],
      ['Football stadium damaged after earthquake', 'disaster'],
    ],
  ],
  [
    'a large toll with weak evidence',
    [
      ['Gang kills 14 at farm', 'conflict'],
      ['Gang kills four at farm', 'breaking'],
      ['Gang boss arrested over 14 deaths', 'breaking'],
      ['Fever kills 400 pigs', 'breaking'],
    ],
  ],
  [
    'winter weather',
    [
      ['Record snowfall closes Alpine passes', 'disaster'],
      ['Snow strands drivers overnight', 'disaster'],
      ['Snow brings early start to ski season', 'breaking'],
    ],
  ],
  [
    'coups and troop plans',
    [
      ['Soldiers say they have taken power', 'conflict'],
      ['Portugal to cut troop numbers abroad', 'conflict'],
    ],
  ],
  [
    'typography',
    [
      ['ROCKETS HIT GRAIN DEPOT NEAR KHERSON!', 'conflict'],
      ['Rivals agree cease - fire , mediators say', 'conflict'],
      ['‘Cyber-attack’ halts port’s cranes', 'cyber'],
      ['Протест у Львові', 'breaking'],
      ['', 'breaking'],
    ],
  ],
])('category of %s', (_description, cases) => {
  it.each(cases)('"%s" is %s', (title, expected) => {
    expect(analyzeTitle(title).category).toBe(expected);
  });
});

describe('queriedCategory', () => {
  it.each(['conflict', 'unrest'] as const)(
    'settles an ambiguous headline as %s',
    queriedCategory => {
      expect(
        analyzeTitle('Strike shuts harbour', { queriedCategory }).category,
      ).toBe(queriedCategory);
    },
  );

  it('is ignored unless the headline confirms it', () => {
    expect(
      analyzeTitle('Army band visits border school', {
        queriedCategory: 'conflict',
      }).category,
    ).toBe('breaking');
  });

  it('loses to a clear category of the headline', () => {
    expect(
      analyzeTitle('Wildfire forces troops to leave camp', {
        queriedCategory: 'conflict',
      }).category,
    ).toBe('disaster');
  });
});

describe('a fact without category terms', () => {
  it.each([
    ['Twelve killed at wedding', 'disaster'],
    ['Iran closes Strait of Hormuz', 'conflict'],
    ['One killed, four wounded after shooting near Lyon', 'conflict'],
    ['Sudan goes offline', 'cyber'],
  ])('makes "%s" %s', (title, expected) => {
    expect(analyzeTitle(title).category).toBe(expected);
  });

  it('gives no category if it is not news', () => {
    expect(analyzeTitle('Town mourns 12 killed at wedding').category).toBe(
      'breaking',
    );
  });
});

it('prefers the category of an event type to that of the terms', () => {
  expect(analyzeTitle('Earthquake points to nuclear test').category).toBe(
    'conflict',
  );
});
