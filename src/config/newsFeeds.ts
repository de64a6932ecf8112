import {
  AFRICA,
  AMERICAS,
  ARAB_EAST,
  ASIA_PACIFIC,
  BALKANS,
  LATIN_AMERICA,
  listCountries,
  MIDDLE_EAST,
  SOUTH_AMERICA,
  WORLD,
  type FeedRegion,
} from './feedRegions';

export type FeedGroup = 'world' | 'regional' | 'defense' | 'cyber' | 'local';

type FeedRow = [
  id: string,
  name: string,
  url: string,
  region?: FeedRegion,
  itemsPerDay?: number,
  /** Defaults to `name`. */
  publisher?: string,
];

// prettier-ignore
export const NEWS_FEEDS: Record<FeedGroup, readonly FeedRow[]> = {
  world: [
    ['dw', 'DW', 'https://rss.dw.com/rdf/rss-en-all', WORLD, 25],
    ['france24', 'France 24', 'https://www.france24.com/en/rss', WORLD, 50],
    ['cna', 'CNA', 'https://www.channelnewsasia.com/api/v1/rss-outbound-feed?_format=xml', WORLD, 40],
    ['npr', 'NPR World', 'https://feeds.npr.org/1004/rss.xml', WORLD, 8, 'NPR'],
  ],
  regional: [
    ['un-news', 'UN News', 'https://news.un.org/feed/subscribe/en/news/all/rss.xml', WORLD, 4],
    ['kyiv-independent', 'Kyiv Independent', 'https://kyivindependent.com/feed/rss/', listCountries('UA RU BY', ['eastern-europe']), 10],
    ['al-monitor', 'Al-Monitor', 'https://www.al-monitor.com/rss', MIDDLE_EAST, 15],
    ['france24-middle-east', 'France 24 Middle East', 'https://www.france24.com/en/middle-east/rss', MIDDLE_EAST, 6, 'France 24'],
    ['france24-asia-pacific', 'France 24 Asia-Pacific', 'https://www.france24.com/en/asia-pacific/rss', ASIA_PACIFIC, 4, 'France 24'],
    ['france24-americas', 'France 24 Americas', 'https://www.france24.com/en/americas/rss', AMERICAS, 6, 'France 24'],
    ['africanews', 'Africanews', 'https://www.africanews.com/feed/rss', AFRICA, 10],
    ['dabanga', 'Radio Dabanga', 'https://www.dabangasudan.org/en/feed', listCountries('SD', ['sudan']), 4],
    ['dvb', 'DVB', 'https://english.dvb.no/feed/', listCountries('MM', ['southeast-asia']), 4],
    ['yonhap', 'Yonhap', 'https://en.yna.co.kr/RSS/news.xml', listCountries('KR KP', ['korean-peninsula']), 50],
  ],
  defense: [
    ['usni', 'USNI News', 'https://news.usni.org/feed'],
    ['defense-news', 'Defense News', 'https://www.defensenews.com/feed/'],
    ['twz', 'TWZ', 'https://www.twz.com/feed'],
    ['naval-news', 'Naval News', 'https://www.navalnews.com/feed/'],
  ],
  cyber: [
    ['bleepingcomputer', 'BleepingComputer', 'https://www.bleepingcomputer.com/feed/'],
    ['the-record', 'The Record', 'https://therecord.media/feed'],
  ],
  local: [
    ['rfi', 'RFI', 'https://www.rfi.fr/en/rss', AFRICA],
    ['premium-times', 'Premium Times', 'https://www.premiumtimesng.com/feed', listCountries('NG')],
    ['sudan-tribune', 'Sudan Tribune', 'https://sudantribune.net/feed', listCountries('SD')],
    ['radio-tamazuj', 'Radio Tamazuj', 'https://www.radiotamazuj.org/en/feed', listCountries('SS SD')],
    ['iran-international', 'Iran International', 'https://www.iranintl.com/en/feed', listCountries('IR')],
    ['jerusalem-post', 'The Jerusalem Post', 'https://www.jpost.com/rss/rssfeedsfrontpage.aspx', listCountries('IL')],
    ['the-national', 'The National', 'https://www.thenationalnews.com/arc/outboundfeeds/rss/?outputType=xml', ARAB_EAST],
    ['dawn', 'Dawn', 'https://www.dawn.com/feeds/home', listCountries('PK AF')],
    ['rappler', 'Rappler', 'https://www.rappler.com/feed/', listCountries('PH')],
    ['focus-taiwan', 'Focus Taiwan', 'https://feeds.feedburner.com/rsscna/engnews/', listCountries('TW')],
    ['myanmar-now', 'Myanmar Now', 'https://myanmar-now.org/en/feed/', listCountries('MM')],
    ['ukrainska-pravda', 'Ukrainska Pravda', 'https://www.pravda.com.ua/eng/rss/', listCountries('UA')],
    ['meduza', 'Meduza', 'https://meduza.io/rss/en/all', listCountries('RU')],
    ['balkan-insight', 'Balkan Insight', 'https://balkaninsight.com/feed/', BALKANS],
    ['mexico-news-daily', 'Mexico News Daily', 'https://mexiconewsdaily.com/feed/', listCountries('MX')],
    ['haitian-times', 'The Haitian Times', 'https://haitiantimes.com/feed/', listCountries('HT')],
    ['insight-crime', 'InSight Crime', 'https://insightcrime.org/feed/', LATIN_AMERICA],
    ['mercopress', 'MercoPress', 'https://en.mercopress.com/rss', SOUTH_AMERICA],
  ],
};
