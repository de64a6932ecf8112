import type { WorldEvent } from '../../types/event.types';
import type { Article, IngestContext } from '../../types/ingest.types';
import type { Deployment } from '../../types/deployment.types';
import { HOUR_MS } from '../../utils/time';
import { getDomain } from '../../utils/url';
import {
  analyzeHeadline,
  isAnalyzedLanguage,
} from '../headlines/analyzeHeadline';
import { isEventInLocation } from '../locations/matchLocation';
import { findTheaterId } from '../theaters/findTheaterId';
import { computeArticleId, computeItemKey } from './deduplicationKeys';
import { isInNewsSection, isInWorldSection } from './newsSections';
import type { DatedRecord } from './validateRecord';

const MAX_BREAKING_AGE_MS = 6 * HOUR_MS;

const qualifiesAsBreaking = (
  record: DatedRecord,
  event: WorldEvent,
  { source, now, watchlist = [] }: IngestContext,
): boolean =>
  now - record.publishedAt < MAX_BREAKING_AGE_MS &&
  isInNewsSection(record) &&
  ((source.suppliesBreaking && isInWorldSection(record)) ||
    watchlist.some(location => isEventInLocation(event, location)));

const createDeployment = (
  event: WorldEvent,
  report: ReturnType<typeof analyzeHeadline>['deployment'],
): Deployment | null => {
  const theaterId = report && findTheaterId(report.location);
  if (!report || !theaterId) {
    return null;
  }
  const { lat, lon, name, countryCode } = report.location;
  return {
    id: event.id,
    origin: 'headline',
    theaterId,
    assetType: report.assetType,
    operatorCode: report.operatorCode,
    unitName: null,
    locationName: name,
    countryCode,
    lat,
    lon,
    reportedAt: event.publishedAt,
    sourceUrl: event.url,
  };
};

export const createArticle = (
  record: DatedRecord,
  context: IngestContext,
): Article => {
  const {
    category,
    location,
    otherCities,
    severity,
    severityReason,
    deathCount,
    deployment,
  } = analyzeHeadline(record);
  const id = computeArticleId(record.url);
  const event: WorldEvent = {
    id,
    storyId: id,
    sourceIds: [context.source.id],
    category,
    severity,
    severityReason,
    deathCount,
    title: record.title,
    summary: record.summary,
    sourceDomain: getDomain(record.url),
    url: record.url,
    itemKey: computeItemKey(record),
    publishedAt: record.publishedAt,
    fetchedAt: context.now,
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
    locationName: location?.name ?? null,
    locationPrecision: location?.precision ?? null,
    countryCode: location?.countryCode ?? null,
    otherCities: otherCities.length > 0 ? otherCities : undefined,
    regionId: location && findTheaterId(location),
    layer: category === 'cyber' && location ? 'cyber' : null,
    language: isAnalyzedLanguage(record.language) ? undefined : record.language,
  };
  return {
    event,
    deployment: createDeployment(event, deployment),
    isEligible:
      category !== 'breaking' || qualifiesAsBreaking(record, event, context),
  };
};
