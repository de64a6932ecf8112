import { useState } from 'react';
import { useTranslation } from '../../contexts/TranslationContext';
import type { WatchedLocation } from '../../types/location.types';
import { LocationRow } from '../locations/LocationRow';
import { WatchOptionsSheet } from '../locations/WatchOptionsSheet';

export const LocationAlertRow = ({
  location,
}: {
  location: WatchedLocation;
}) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { alertLevel } = location;
  return (
    <>
      <LocationRow
        location={location}
        subtitle={
          alertLevel === 'off'
            ? t('alerts.options.noAlerts')
            : t(`alerts.levels.${alertLevel}`)
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WatchOptionsSheet
          location={location}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
