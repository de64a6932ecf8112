import { extent } from 'd3-array';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { EventCard } from '../../../components/events/EventCard';
import { ExpandRow } from '../../../components/events/ExpandRow';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import { isMinorEarthquake } from '../../../domain/events/eventPredicates';
import type { FeedFold } from '../../../domain/feed/buildFeedRows';
import { getMagnitude } from '../../../domain/hazards/getMagnitude';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectNow } from '../../../store/selectors/runtimeSelectors';
import type { IconSymbol } from '../../../theme/symbols';

interface FoldRowProps {
  fold: FeedFold;
  onToggle(foldKey: string): void;
}

const DAY_NAMES = ['today', 'yesterday'] as const;
const EARTHQUAKE_SYMBOL: IconSymbol = { icon: 'pulse', hue: 'slate' };

const useDayName = ({ stories }: FeedFold) =>
  useAppSelector(state => {
    const dayCount = differenceInCalendarDays(
      selectNow(state),
      stories[0].lead.publishedAt,
    );
    return dayCount === 0 || dayCount === 1 ? DAY_NAMES[dayCount] : 'earlier';
  });

/** "12 more on unrest in France today" */
export const GroupFoldRow = ({ fold, onToggle }: FoldRowProps) => {
  const { t } = useTranslation();
  const { formatCountryInSentence } = useFormatters();
  const dayName = useDayName(fold);
  const { category, countryCode } = fold.stories[0].lead;
  return (
    <ExpandRow
      label={t(`feed.folds.group.${dayName}`, {
        value: fold.stories.length,
        topic: t(`feed.folds.topics.${category}`),
        country: formatCountryInSentence(countryCode ?? ''),
      })}
      isExpanded={fold.isExpanded}
      isIndented
      onPress={() => onToggle(fold.key)}
    />
  );
};

/** "9 minor earthquakes today, M 4.5 to 5.3" */
export const EarthquakeFoldCard = ({ fold, onToggle }: FoldRowProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dayName = useDayName(fold);
  const earthquakes = fold.stories
    .flatMap(story => story.reports)
    .filter(isMinorEarthquake);

  const formatLabel = () => {
    const summary = t(`feed.folds.earthquakes.${dayName}`, {
      value: earthquakes.length,
    });
    const [min, max] = extent(earthquakes, getMagnitude);
    // An event that was stored in format 1 has no magnitude.
    if (min === undefined) {
      return summary;
    }
    return t(min === max ? 'feed.folds.magnitude' : 'feed.folds.magnitudes', {
      summary,
      min: formatNumber(min, 1),
      max: formatNumber(max, 1),
    });
  };

  return (
    <EventCard severity={1}>
      <ExpandRow
        label={formatLabel()}
        symbol={EARTHQUAKE_SYMBOL}
        isExpanded={fold.isExpanded}
        onPress={() => onToggle(fold.key)}
      />
    </EventCard>
  );
};
