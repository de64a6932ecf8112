import { object, string, type InferType } from 'yup';
import { API_SOURCES } from '../../config/sources';
import type { DatedRecord } from '../../domain/events/validateRecord';
import type { HttpClient } from '../../types/http.types';
import type { EventSource } from '../../types/source.types';
import { groupBy } from '../../utils/collections';
import { getDomain } from '../../utils/url';
import { parseArticleList } from '../gdelt/parseArticleList';
import {
  createNextCursor,
  planQuery,
  type GdeltQuery,
} from '../gdelt/planQuery';
import { repairTitle } from '../gdelt/repairTitle';
import { mapRecords, requireDate, webUrlSchema } from '../parsing/validation';

/** All 250 articles of each response would saturate the theater scores. */
const MAX_ARTICLE_COUNT = 25;

// `sourcecountry` is not read: it is the publisher's country, not a location.
const articleSchema = object({
  url: webUrlSchema.required(),
  title: string().required(),
  seendate: string().required(),
  language: string().nullable(),
}).required();

const mapArticle = (
  { url, title, seendate, language }: InferType<typeof articleSchema>,
  query: GdeltQuery,
): DatedRecord | null =>
  language && !/english/i.test(language)
    ? null
    : {
        url,
        title: repairTitle(title, getDomain(url)),
        summary: '',
        publishedAt: requireDate(seendate, 'seendate'),
        queriedCategory: query.category,
        queriedTone: query.maxTone,
      };

/** Returns the earliest copy of each headline, with the most syndicated first. */
const rankBySyndication = (records: DatedRecord[]): DatedRecord[] => {
  const oldestFirst = [...records].sort(
    (a, b) => a.publishedAt - b.publishedAt,
  );
  const groups = groupBy(oldestFirst, record => record.title.toLowerCase());
  return Array.from(groups.values())
    .sort((a, b) => b.length - a.length || b[0].publishedAt - a[0].publishedAt)
    .map(([earliestCopy]) => earliestCopy);
};

export const createGdeltSource = (httpClient: HttpClient): EventSource => ({
  kind: 'event',
  id: API_SOURCES.gdelt.id,
  async fetchEvents(request) {
    const plan = planQuery(request);
    const { body } = await httpClient.fetchText({
      url: plan.url,
      scheduleRequest: request.scheduleRequest,
    });
    const { records, skipReasons } = await mapRecords(
      parseArticleList(body),
      articleSchema,
      article => mapArticle(article, plan.query),
      request,
    );
    return {
      records: rankBySyndication(records),
      maxKeptCount: MAX_ARTICLE_COUNT,
      skipReasons,
      cursor: createNextCursor(plan, records.length),
    };
  },
});
