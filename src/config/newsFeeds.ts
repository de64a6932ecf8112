export type FeedGroup = 'world' | 'regional' | 'defense' | 'cyber';

type FeedRow = [id: string, name: string, url: string];

// prettier-ignore
export const NEWS_FEEDS: Record<FeedGroup, readonly FeedRow[]> = {
  world: [
    ['dw', 'DW', 'https://rss.dw.com/rdf/rss-en-all'],
    ['france24', 'France 24', 'https://www.france24.com/en/rss'],
    ['cna', 'CNA', 'https://www.channelnewsasia.com/api/v1/rss-outbound-feed?_format=xml'],
    ['npr', 'NPR World', 'https://feeds.npr.org/1004/rss.xml'],
  ],
  regional: [
    ['un-news', 'UN News', 'https://news.un.org/feed/subscribe/en/news/all/rss.xml'],
    ['kyiv-independent', 'Kyiv Independent', 'https://kyivindependent.com/feed/rss/'],
    ['al-monitor', 'Al-Monitor', 'https://www.al-monitor.com/rss'],
    ['france24-middle-east', 'France 24 Middle East', 'https://www.france24.com/en/middle-east/rss'],
    ['france24-asia-pacific', 'France 24 Asia-Pacific', 'https://www.france24.com/en/asia-pacific/rss'],
    ['france24-americas', 'France 24 Americas', 'https://www.france24.com/en/americas/rss'],
    ['africanews', 'Africanews', 'https://www.africanews.com/feed/rss'],
    ['dabanga', 'Radio Dabanga', 'https://www.dabangasudan.org/en/feed'],
    ['dvb', 'DVB', 'https://english.dvb.no/feed/'],
    ['yonhap', 'Yonhap', 'https://en.yna.co.kr/RSS/news.xml'],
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
};
