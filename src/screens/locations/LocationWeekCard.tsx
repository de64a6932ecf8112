import { memo, useMemo } from 'react';
import { Surface } from '../../components/common/Surface';
import { LocationSummary } from '../../components/locations/LocationSummary';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  countSeriousStories,
  findMainStories,
} from '../../domain/locations/summarizeStories';
import { hasOngoingWar } from '../../domain/map/conflictZones';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { useOpenLocation } from '../../hooks/useOpenLocation';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectLocationStories } from '../../store/selectors/locationSelectors';
import type { LocationRef } from '../../types/location.types';

/** A location's week: its main story and its counts. */
export const LocationWeekCard = memo(
  ({ location }: { location: LocationRef }) => {
    const { t } = useTranslation();
    const { formatEventTitle, formatTimeAgo } = useFormatters();
    const { formatQualifiedName } = useLocationFormatters();
    const openLocation = useOpenLocation();
    const stories = useAppSelector(state =>
      selectLocationStories(state, location),
    );
    const mainLead = useMemo(
      () => (stories.length > 0 ? findMainStories(stories, 1)[0].lead : null),
      [stories],
    );
    const age = useTimeLabel(mainLead?.publishedAt ?? null, formatTimeAgo);
    const seriousCount = countSeriousStories(stories);

    const getBadge = () => {
      if (seriousCount > 0) {
        const label = t('locations.seriousCount', { count: seriousCount });
        return { label, hue: 'red' } as const;
      }
      return hasOngoingWar(location.countryCode)
        ? ({
            label: t(`locations.ongoingWar.${location.kind}`),
            hue: 'slate',
          } as const)
        : null;
    };

    const texts = mainLead
      ? {
          description: formatEventTitle(mainLead),
          caption: `${age} · ${t('locations.storiesThisWeek', { count: stories.length })}`,
        }
      : { description: t('locations.noReportsReceived') };

    return (
      <Surface edgeHue={seriousCount > 0 ? 'red' : undefined}>
        <LocationSummary
          {...texts}
          location={location}
          title={formatQualifiedName(location)}
          badge={getBadge()}
          onPress={() => openLocation(location)}
        />
      </Surface>
    );
  },
);
