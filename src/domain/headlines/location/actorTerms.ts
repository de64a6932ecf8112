import type { TermList } from '../text/termList';

/** Leaders, state bodies, armed groups and peoples that identify a country. */
export const ACTOR_TERMS: Record<string, TermList> = {
  AF: 'taliban',
  AL: 'edi rama',
  AM: 'pashinyan',
  AR: 'milei',
  AU: 'anthony albanese, asio',
  AZ: 'aliyev',
  BA: 'dodik',
  BD: 'hasina, awami league, tarique rahman',
  BF: 'traore',
  BR: 'lula, bolsonaro',
  BY: 'lukashenko, lukashenka',
  CA: 'carney, rcmp',
  CD: 'tshisekedi, m23, codeco, monusco, wazalendo, fardc, adf rebels',
  CM: 'biya, ambazonia',
  CN: 'xi, pla, ccp',
  CO: 'petro, espriella, farc, eln',
  CU: 'diaz canel',
  CZ: 'babis',
  DE: 'merz, bundeswehr, bundestag, afd, pistorius',
  DK: 'frederiksen',
  DZ: 'tebboune',
  EC: 'noboa',
  EG: 'sisi',
  EH: 'polisario',
  ER: 'afwerki',
  ES: 'pedro sanchez',
  ET: 'abiy, tplf, fano, tigrayan+',
  FI: 'stubb',
  FR: 'macron, le pen, bardella, lecornu, elysee',
  GB: `
    starmer, burnham, farage, raf, royal navy, downing street, nhs, mi5, mi6, gchq, met police
  `,
  GE: 'georgian dream, kobakhidze, ivanishvili',
  GR: 'mitsotakis, hellenic',
  HT: 'viv ansanm',
  HU: 'orban, magyar',
  ID: 'prabowo',
  IL: 'netanyahu, idf, mossad, shin bet, knesset, ben gvir, smotrich, likud',
  IN: 'modi, bjp, naxal+, naxalite+',
  IQ: 'kataib hezbollah, pmf, peshmerga',
  IR: 'khamenei, pezeshkian, araghchi, ghalibaf, irgc, revolutionary guard+, basij',
  IT: 'meloni',
  JP: 'takaichi, jsdf, jmsdf, jasdf',
  KE: 'ruto',
  KH: 'hun sen/manet',
  KP: `
    kim jong, kim yo jong, kim oversees/inspects/supervises
  `,
  KR: 'lee jae myung, jcs, usfk',
  KZ: 'tokayev',
  LB: 'hezbollah, hizbollah, unifil, aoun',
  LY: 'haftar',
  MD: 'sandu',
  ML: 'goita, jnim, azawad',
  MM: 'min aung hlaing, suu kyi, tatmadaw, arakan army, tnla, mndaa, knla, nug, rohingya',
  MX: 'sheinbaum, cjng',
  MY: 'anwar',
  NE: 'tiani, tchiani',
  NG: 'tinubu, boko haram, iswap, ipob',
  PH: 'marcos, duterte, abu sayyaf',
  PK: `
    imran khan, shehbaz, asim munir, ttp, pakistani/pakistan taliban, bla, pti, ispr, zardari
    baloch separatists/militants/rebels/insurgents
  `,
  PL: 'tusk, nawrocki, sikorski',
  PS: 'hamas, islamic jihad, fatah, unrwa, mahmoud abbas',
  RS: 'vucic',
  RU: 'putin, kremlin, lavrov, peskov, medvedev, fsb, gru, rosneft, gazprom',
  RW: 'kagame',
  SA: 'bin salman, aramco',
  SD: 'rsf, rapid support forces, burhan, hemedti, splm n',
  SK: 'fico',
  SO: 'shabaab, shabab',
  SS: 'kiir, machar, unmiss',
  SV: 'bukele',
  SY: 'sharaa, assad, sdf, hts',
  TD: 'deby',
  TH: 'anutin',
  TN: 'saied',
  TR: 'erdogan, pkk, imamoglu',
  TW: 'lai ching te',
  UA: 'zelensky, zelenskyy, zelenskiy, syrskyi, sbu, ukrenergo, naftogaz',
  UG: 'museveni, bobi wine',
  US: `
    trump, vance, rubio, hegseth, witkoff, biden, pentagon, white house, fbi, cia, nsa, cisa, doj
    dhs, cdc, fema, ice, nypd, centcom, southcom, africom, usaf, usmc, republicans, medicare
    medicaid
  `,
  VE: 'maduro, delcy rodriguez, tren de aragua',
  XK: 'kurti, kfor',
  YE: 'houthi+, huthi+, ansar allah',
  ZA: 'ramaphosa',
  ZW: 'mnangagwa',
};

/** Publishers, ships and idioms that contain a toponym and do not refer to it. */
export const NON_LOCATION_TERMS: TermList = `
  times of israel/india, new york times/post, washington post/times/examiner, jerusalem post/daily
  kyiv independent/post, moscow times, japan times, korea herald/times, los angeles times
  south china morning post, france 24, voice of america, india today, bangkok post, sudan tribune
  tehran times, iran international, usa today, george washington
  latin/south/central/north america/american/americans, indian ocean, new world, french open/fries
  spanish flu, guinea pig+, paris agreement/accord/olympics, geneva convention+, rome statute
  oslo accords, minsk agreement+, budapest memorandum, vienna convention, ottawa treaty
  turkey dinner, lake victoria, west nile, congo basin/river, dutch oven, russian roulette
  palestine action, bank of america, palo alto, air france, hpe aruba
  aruba networking/networks/operating, manchester united/city, real/atletico madrid, bayern munich
  greenland sea, chile rise, africa cdc, black/baltic/red/caspian sea port+/resort+/fleet/city
  ca certificate+, havana syndrome, lake ontario, davos in the desert
`;
