import { useFeatureTitle } from '../../components/maps/useFeatureTitle';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { isBundledFeature } from '../../domain/map/featureKinds';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectNow } from '../../store/selectors/runtimeSelectors';
import type { MapFeature } from '../../types/map.types';
import { describeFacts } from './describeFacts';
import { useAsOfLabel } from './useFeatureByline';

/** Returns the text of a feature's detail screen, and the same as one message with UTC times. */
export const useFeatureDescription = (feature: MapFeature) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useAppSelector(selectNow);
  const title = useFeatureTitle(feature);
  const asOfLabel = useAsOfLabel();
  const { formatDate, formatTimeAgo, formatTimestamp, formatUtcTimestamp } =
    formatters;
  const { details, observedAt, source, url } = feature;
  const isBundled = isBundledFeature(feature);

  const note = ('note' in details && details.note) || undefined;
  const caveats = [
    t(`map.caveats.${details.kind}`),
    ...(isBundled ? [t('map.caveats.bundled')] : []),
  ];

  const buildByline = (formatObservedAt: (time: number) => string[]) =>
    [
      source,
      ...(isBundled ? [asOfLabel] : []),
      ...(observedAt === null ? [] : formatObservedAt(observedAt)),
    ].join(' · ');

  const buildShareMessage = () => {
    const factLines = describeFacts(feature, t, {
      ...formatters,
      formatInstant: formatUtcTimestamp,
      formatCalendarDay: time => formatUtcTimestamp(time).split(' ')[0],
    }).map(({ label, value }) => t('map.detail.factLine', { label, value }));
    const byline = buildByline(time => [formatUtcTimestamp(time)]);
    return [title, byline, note, ...factLines, ...caveats, url]
      .filter(Boolean)
      .join('\n');
  };

  return {
    title,
    note,
    caveats,
    byline: buildByline(time => [
      formatTimestamp(time, now),
      formatTimeAgo(time, now),
    ]),
    facts: describeFacts(feature, t, {
      ...formatters,
      formatInstant: time => formatTimestamp(time, now),
      formatCalendarDay: time => formatDate(time, now),
    }),
    buildShareMessage,
  };
};
