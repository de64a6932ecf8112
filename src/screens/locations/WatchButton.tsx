import { useState } from 'react';
import { useIsCompactLayout } from '../../components/common/useIsCompactLayout';
import { PillButton } from '../../components/locations/PillButton';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { selectWatchedLocation } from '../../store/selectors/watchlistSelectors';
import type { IconName } from '../../theme/symbols';
import type { LocationRef, WatchedLocation } from '../../types/location.types';
import { useWatchlistActions } from './useWatchlistActions';
import { WatchOptionsSheet } from './WatchOptionsSheet';

interface WatchButtonProps {
  location: LocationRef;
  isOnHero?: boolean;
}

const getIcon = (watchedLocation: WatchedLocation | undefined): IconName => {
  if (!watchedLocation) {
    return 'plus';
  }
  return watchedLocation.alertLevel === 'off' ? 'check' : 'bell-ring';
};

/** Watches a country at once. For a city, which needs a radius, and for a watched location, it opens the options. */
export const WatchButton = ({ location, isOnHero }: WatchButtonProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatQualifiedName } = useLocationFormatters();
  const { checkCapacity, watchLocation } = useWatchlistActions();
  const hidesLabel = useIsCompactLayout() && !isOnHero;
  const watchedLocation = useAppSelector(state =>
    selectWatchedLocation(state, location),
  );
  const [sheetLocation, setSheetLocation] = useState<LocationRef | null>(null);
  const status = watchedLocation ? 'watching' : 'watch';
  const surfaceVariant = watchedLocation ? 'filled' : 'outlined';

  const handlePress = () => {
    if (!watchedLocation && !checkCapacity()) {
      return;
    }
    if (watchedLocation || location.kind === 'city') {
      setSheetLocation(location);
    } else {
      watchLocation(location, 'off', {
        label: t('watchlist.setAlerts'),
        onPress: () => navigation.navigate('AlertOptions'),
      });
    }
  };

  return (
    <>
      <PillButton
        icon={getIcon(watchedLocation)}
        label={hidesLabel ? undefined : t(`watchlist.button.${status}`)}
        aria-label={t(`watchlist.named.${status}`, {
          name: formatQualifiedName(location),
        })}
        variant={isOnHero ? 'onHero' : surfaceVariant}
        onPress={handlePress}
      />
      {sheetLocation && (
        <WatchOptionsSheet
          location={sheetLocation}
          onDismiss={() => setSheetLocation(null)}
        />
      )}
    </>
  );
};
