import type { TFunction } from 'i18next';
import { computeDistanceKm } from '../domain/geo/distance';
import { getLocationName } from '../domain/locations/locationNames';
import { isEventInLocation } from '../domain/locations/matchLocation';
import { getPublisher } from '../domain/stories/publishers';
import type { Alert, AlertRule } from '../types/alert.types';
import type { Language } from '../types/user.types';
import type { Formatters } from './formatters';

const MAX_SEPARATE_NOTIFICATION_COUNT = 3;
const MAX_SUMMARY_LINE_COUNT = 5;

/** A report in the watched city itself has the city's coordinates. */
const MIN_SHOWN_DISTANCE_KM = 5;

export const createAlertFormatters = (
  t: TFunction,
  language: Language,
  formatters: Formatters,
) => {
  const formatRule = (rule: AlertRule): string => {
    switch (rule.kind) {
      case 'location':
        return getLocationName(rule.location, language);
      case 'search':
        return t('alerts.searchRule', { name: rule.search.name });
      case 'world':
        return t('alerts.world.title');
    }
  };

  const formatReason = (alert: Alert): string | null => {
    if (alert.reason === 'advisory' || alert.reason === 'surge') {
      return t(`alerts.reasons.${alert.reason}`);
    }
    const { event, rule, previousDeathCount } = alert;
    if (alert.reason === 'update') {
      return previousDeathCount && (event.deathCount ?? 0) > previousDeathCount
        ? t('alerts.reasons.deathCountRose', {
            previous: formatters.formatNumber(previousDeathCount),
          })
        : t('alerts.reasons.update');
    }
    const { lat, lon } = event;
    const city =
      rule.kind === 'location' &&
      rule.location.kind === 'city' &&
      rule.location;
    const distanceKm =
      city && lat !== null && lon !== null && isEventInLocation(event, city)
        ? computeDistanceKm(city, { lat, lon })
        : 0;
    return distanceKm < MIN_SHOWN_DISTANCE_KM
      ? null
      : t('alerts.reasons.distance', { distanceKm: Math.round(distanceKm) });
  };

  /** "Sudan · Toll rose from 15" */
  const formatAlertTitle = (alert: Alert): string =>
    [formatRule(alert.rule), formatReason(alert)].filter(Boolean).join(' · ');

  const formatAlertBody = (alert: Alert): string =>
    alert.reason === 'advisory'
      ? formatters.formatAdvisoryChange(alert.change)
      : t('alerts.attribution', {
          source: getPublisher(alert.event),
          text: formatters.formatEventTitle(alert.event),
        });

  const formatSummaryLine = (alert: Alert): string =>
    alert.reason === 'advisory'
      ? t('alerts.attribution', {
          source: formatRule(alert.rule),
          text: formatAlertBody(alert),
        })
      : formatAlertBody(alert);

  /** Returns a message for each of the alerts of one refresh, or one summary if there are many. */
  const formatNotifications = (alerts: readonly Alert[]) =>
    alerts.length <= MAX_SEPARATE_NOTIFICATION_COUNT
      ? alerts.map(alert => ({
          id: alert.id,
          title: formatAlertTitle(alert),
          body: formatAlertBody(alert),
        }))
      : [
          {
            id: `summary:${alerts[0].id}`,
            title: t('alerts.newAlerts', { count: alerts.length }),
            body: alerts
              .slice(0, MAX_SUMMARY_LINE_COUNT)
              .map(formatSummaryLine)
              .join('\n'),
          },
        ];

  return { formatAlertTitle, formatSummaryLine, formatNotifications };
};
