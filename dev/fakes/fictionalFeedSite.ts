import { createFeedSource } from '../../src/api/sources/feedSource';
import type { HttpClient } from '../../src/types/http.types';
import type { EventSource } from '../../src/types/source.types';
import { parseWebUrl } from '../../src/utils/url';
import { buildArticleUrl } from '../fiction/buildArticleUrl';
import { subtractHours } from '../fiction/subtractHours';

const RESPONSE_DELAY_MS = 400;

type Article = [ageHours: number, title: string, summary?: string];

// prettier-ignore
const ENGLISH_ARTICLES: Article[] = [
  [0.4, 'Dock workers protest outside parliament in Lisbon', 'Unions say talks over night shifts have broken down.'],
  [2.5, 'Iceland opens consultation on a second undersea power link'],
  [11, 'Avalanche closes mountain road near Innsbruck', 'No vehicles were caught. Crews expect to reopen one lane by the weekend.'],
  [20, 'A night on the last mail boat'],
  [37, 'Phishing campaign targets harbour authorities in Ireland'],
  [52, 'What lighthouse keepers wrote down'],
  [230, 'Flood closes river port in Romania'],
];

const FRENCH_ARTICLES: Article[] = [
  [1, 'Les dockers manifestent au Portugal'],
  [3, 'Une avalanche coupe une route en Autriche'],
  [20, 'Une nuit à bord du dernier bateau postal'],
];

const HOME_PAGE = `<!doctype html><html><head>
  <link rel="alternate" type="application/feed+json" title="Field Notes" href="https://feeds.fieldnotes.example/en">
  <link rel="alternate" type="application/feed+json" title="Notes de terrain" href="https://feeds.fieldnotes.example/fr">
</head></html>`;

const buildJsonFeed = (
  feedTitle: string,
  language: string,
  articles: Article[],
  now: number,
): string =>
  JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title: feedTitle,
    language,
    items: articles.map(([ageHours, title, summary]) => ({
      id: buildArticleUrl('fieldnotes.example', title),
      title,
      summary,
      date_published: new Date(subtractHours(now, ageHours)).toISOString(),
    })),
  });

const buildBody = (url: string, now: number): string => {
  switch (parseWebUrl(url)?.path || '/') {
    case '/':
      return HOME_PAGE;
    case '/fr':
      return buildJsonFeed('Notes de terrain', 'fr', FRENCH_ARTICLES, now);
    default:
      return buildJsonFeed('Field Notes', 'en', ENGLISH_ARTICLES, now);
  }
};

/** The real feed adapter, over a site that has a home page at `/`, a French feed at `/fr` and an English one at any other path. */
export const createFictionalFeedSource = (
  feed: { id: string; url: string },
  now: number,
): EventSource => {
  const httpClient: HttpClient = {
    async fetchText({ url, scheduleRequest }) {
      await scheduleRequest(
        () =>
          new Promise<void>(resolve => setTimeout(resolve, RESPONSE_DELAY_MS)),
      );
      return { status: 200, headers: {}, body: buildBody(url, now) };
    },
  };
  return createFeedSource(httpClient, feed);
};
