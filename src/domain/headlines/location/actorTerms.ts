import type { TermList } from '../text/termList';

/** Politicians who identify a country. */
export const LEADER_TERMS: Partial<Record<string, TermList>> = {
  AL: 'edi rama',
  AM: 'pashinyan',
  AR: 'milei',
  AU: 'anthony albanese',
  AZ: 'aliyev',
  BA: 'dodik',
  BD: 'hasina, tarique rahman, yunus',
  BF: 'traore',
  BR: 'lula, bolsonaro',
  BY: 'lukashenko, lukashenka',
  CA: 'carney',
  CD: 'tshisekedi',
  CF: 'touadera',
  CI: 'ouattara',
  CM: 'biya',
  CN: 'xi',
  CO: 'petro, espriella',
  CU: 'diaz canel',
  CZ: 'babis',
  DE: 'merz, pistorius',
  DK: 'frederiksen',
  DZ: 'tebboune',
  EC: 'noboa',
  EG: 'sisi',
  ER: 'afwerki',
  ES: 'pedro sanchez',
  ET: 'abiy',
  FI: 'stubb',
  FR: 'macron, le pen, bardella, lecornu, melenchon',
  GB: 'starmer, burnham, farage',
  GE: 'kobakhidze, ivanishvili',
  GH: 'mahama',
  GN: 'doumbouya',
  GR: 'mitsotakis',
  HU: 'orban, magyar',
  ID: 'prabowo',
  IL: 'netanyahu, ben gvir, smotrich, eisenkot',
  IN: 'modi, amit shah, jaishankar, rahul gandhi',
  IR: 'khamenei, pezeshkian, araghchi, ghalibaf',
  IT: 'meloni',
  JP: 'takaichi',
  KE: 'ruto',
  KH: 'hun sen/manet',
  KP: 'kim jong, kim yo jong, kim oversees/inspects/supervises',
  KR: 'lee jae myung',
  KZ: 'tokayev',
  LB: 'aoun',
  LT: 'nauseda',
  LY: 'haftar',
  MD: 'sandu',
  ML: 'goita',
  MM: 'min aung hlaing, suu kyi',
  MX: 'sheinbaum',
  MY: 'anwar',
  MZ: 'mondlane',
  NE: 'tiani, tchiani',
  NG: 'tinubu',
  PH: 'marcos, duterte',
  PK: 'imran khan, shehbaz, asim munir, zardari',
  PL: 'tusk, nawrocki, sikorski',
  PS: 'mahmoud abbas',
  RS: 'vucic',
  RU: 'putin, lavrov, peskov, medvedev, shoigu, gerasimov, navalny',
  RW: 'kagame',
  SA: 'bin salman',
  SD: 'burhan, hemedti',
  SK: 'fico',
  SN: 'sonko',
  SS: 'kiir, machar',
  SV: 'bukele',
  SY: 'sharaa, assad',
  TD: 'deby',
  TH: 'anutin',
  TN: 'saied',
  TR: 'erdogan, imamoglu',
  TW: 'lai ching te',
  TZ: 'samia suluhu, tundu lissu',
  UA: `
    zelensky, zelenskyy, zelenskiy, syrskyi, klitschko, budanov, sybiha, umerov
  `,
  UG: 'museveni, bobi wine',
  US: `
    trump, vance, rubio, hegseth, witkoff, biden, newsom, mamdani, kushner, bessent
  `,
  VE: 'maduro, delcy rodriguez',
  XK: 'kurti',
  ZA: 'ramaphosa',
  ZW: 'mnangagwa',
};

/** State bodies, armed groups and peoples that identify a country. */
export const ORGANIZATION_TERMS: Partial<Record<string, TermList>> = {
  AF: 'taliban',
  AU: 'asio, raaf',
  BD: 'awami league',
  BR: 'petrobras, comando vermelho',
  CA: 'rcmp',
  CD: 'm23, codeco, monusco, wazalendo, fardc, adf rebels',
  CM: 'ambazonia',
  CN: 'pla, ccp',
  CO: 'farc, eln, gulf clan, clan del golfo',
  DE: 'bundeswehr, bundestag, afd, deutsche bahn, luftwaffe',
  EH: 'polisario',
  ET: 'tplf, fano, tigrayan+, oromo liberation',
  FR: 'elysee, sncf, cgt, louvre',
  GB: `
    raf, royal navy, downing street, nhs, mi5, mi6, gchq, met police, met office, heathrow
    gatwick
  `,
  GE: 'georgian dream',
  GR: 'hellenic',
  HT: 'viv ansanm',
  IL: 'idf, mossad, shin bet, knesset, likud',
  IN: 'bjp, naxal+, naxalite+, crpf, bsf, drdo',
  IQ: 'kataib hezbollah, pmf, peshmerga',
  IR: 'irgc, revolutionary guard+, basij',
  JP: 'jsdf, jmsdf, jasdf',
  KR: 'jcs, usfk',
  LB: 'hezbollah, hizbollah, unifil',
  ML: 'jnim, azawad',
  MM: 'tatmadaw, arakan army, tnla, mndaa, knla, nug, rohingya',
  MX: 'cjng, pemex',
  NG: 'boko haram, iswap, ipob',
  NL: 'schiphol',
  PH: 'abu sayyaf, pagasa, phivolcs',
  PK: `
    ttp, pakistani/pakistan taliban, bla, pti, ispr
    baloch separatists/militants/rebels/insurgents
  `,
  PS: 'hamas, islamic jihad, fatah, unrwa, qassam',
  RU: `
    kremlin, fsb, gru, rosneft, gazprom, rosatom, roskomnadzor, lukoil, transneft
  `,
  SA: 'aramco',
  SD: 'rsf, rapid support forces, splm n, janjaweed',
  SO: 'shabaab, shabab, aussom',
  SS: 'unmiss',
  SY: 'sdf, hts',
  TR: 'pkk',
  UA: 'sbu, ukrenergo, naftogaz, hur, azov brigade/corps, dtek',
  US: `
    pentagon, white house, fbi, cia, nsa, cisa, doj, dhs, cdc, fema, ice, nypd, centcom, southcom
    africom, usaf, usmc, republicans, medicare, medicaid, faa, tsa, ntsb, noaa, ftc, fcc, irs, gop
    uscg, norad
  `,
  VE: 'tren de aragua',
  XK: 'kfor',
  YE: 'houthi+, huthi+, ansar allah',
  ZA: 'eskom, anc, sandf',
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
  turkey dinner, lake victoria, west nile, congo basin, dutch oven, russian roulette
  palestine action, bank of america, palo alto, air france, hpe aruba
  aruba networking/networks/operating, manchester united/city, real/atletico madrid, bayern munich
  greenland sea, chile rise, africa cdc, black/baltic/red/caspian sea port+/resort+/fleet/city
  ca certificate+, havana syndrome, lake ontario, davos in the desert
  lok/rajya sabha
`;
