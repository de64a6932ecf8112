import type { EventResponse, NewsRecord } from '../../src/types/source.types';
import { buildArticleUrl } from './buildArticleUrl';
import { buildFleetDeployments } from './buildFleetDeployments';
import { AFRICA_REPORTS } from './headlines/africa';
import { AMERICAS_REPORTS } from './headlines/americas';
import { ASIA_REPORTS } from './headlines/asia';
import { CYBER_REPORTS } from './headlines/cyber';
import { DEPLOYMENT_REPORTS } from './headlines/deployments';
import { EUROPE_REPORTS } from './headlines/europe';
import { GENERAL_REPORTS } from './headlines/general';
import { MIDDLE_EAST_REPORTS } from './headlines/middleEast';
import { OUTLET_DOMAINS } from './outlets';
import { subtractHours } from './subtractHours';

type Article = [ageHours: number, title: string, summary?: string];

const REPORTS = [
  ...EUROPE_REPORTS,
  ...MIDDLE_EAST_REPORTS,
  ...AFRICA_REPORTS,
  ...ASIA_REPORTS,
  ...AMERICAS_REPORTS,
  ...CYBER_REPORTS,
  ...DEPLOYMENT_REPORTS,
  ...GENERAL_REPORTS,
].sort(([ageHoursA], [ageHoursB]) => ageHoursA - ageHoursB);

// prettier-ignore
const CUSTOM_FEED_ARTICLES: Article[] = [
  [0.4, 'Dock workers protest outside parliament in Lisbon', 'Unions say talks over night shifts have broken down.'],
  [2.5, 'Iceland opens consultation on a second undersea power link'],
  [11, 'Avalanche closes mountain road near Innsbruck', 'No vehicles were caught. Crews expect to reopen one lane by the weekend.'],
  [37, 'Phishing campaign targets harbour authorities in Ireland'],
];

const buildRecord = (
  domain: string,
  [ageHours, title, summary = '']: Article,
  now: number,
): NewsRecord => ({
  url: buildArticleUrl(domain, title),
  title,
  summary,
  publishedAt: subtractHours(now, ageHours),
});

/** A `sourceId` that is not built in is answered as a custom feed. */
export const buildNewsResponse = (
  sourceId: string,
  now: number,
): EventResponse => {
  if (!(sourceId in OUTLET_DOMAINS)) {
    return {
      records: CUSTOM_FEED_ARTICLES.map(article =>
        buildRecord('fieldnotes.example', article, now),
      ),
      feedTitle: 'Field Notes',
      skipReasons: [],
    };
  }
  return {
    records: REPORTS.filter(([, outletId]) => outletId === sourceId).map(
      ([ageHours, outletId, title, summary]) =>
        buildRecord(OUTLET_DOMAINS[outletId], [ageHours, title, summary], now),
    ),
    deployments: sourceId === 'usni' ? buildFleetDeployments(now) : undefined,
    skipReasons: [],
  };
};
