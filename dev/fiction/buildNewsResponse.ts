import type { EventResponse, NewsRecord } from '../../src/types/source.types';
import { buildArticleUrl } from './buildArticleUrl';
import { buildFleetDeployments } from './buildFleetDeployments';
import { buildLocalNewsRecords } from './buildLocalNewsRecords';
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

const SPORT_INTERVAL_HOURS = 16;
const SPORT_ARTICLE_COUNT = 14;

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

/** The app keeps none of these. They show that a feed with few incidents has not stopped. */
const buildSportRecords = (domain: string, now: number): NewsRecord[] =>
  Array.from({ length: SPORT_ARTICLE_COUNT }, (_, index) => ({
    ...buildRecord(
      domain,
      [index * SPORT_INTERVAL_HOURS, `League results, round ${40 - index}`],
      now,
    ),
    sections: ['Sport'],
  }));

const isOutletId = (
  sourceId: string,
): sourceId is keyof typeof OUTLET_DOMAINS => sourceId in OUTLET_DOMAINS;

/** A `sourceId` without an outlet is a local feed. */
export const buildNewsResponse = (
  sourceId: string,
  now: number,
): EventResponse => {
  if (!isOutletId(sourceId)) {
    return { records: buildLocalNewsRecords(sourceId, now), skipReasons: [] };
  }
  const domain = OUTLET_DOMAINS[sourceId];
  const reports = REPORTS.filter(([, outletId]) => outletId === sourceId).map(
    ([ageHours, , title, summary]) =>
      buildRecord(domain, [ageHours, title, summary], now),
  );
  return {
    records: [...reports, ...buildSportRecords(domain, now)],
    deployments: sourceId === 'usni' ? buildFleetDeployments(now) : undefined,
    skipReasons: [],
  };
};
