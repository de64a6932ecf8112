import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilledButton } from '../../components/common/FilledButton';
import { TextButton } from '../../components/common/TextButton';
import { SheetHeader } from '../../components/maps/sheetParts';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { selectWatchedLocation } from '../../store/selectors/watchlistSelectors';
import { watchedLocationUpdated } from '../../store/slices/watchlistSlice';
import { spacing } from '../../theme/metrics';
import type { LocationRef, RadiusKm } from '../../types/location.types';
import { AlertLevelOptions } from '../alerts/AlertLevelOptions';
import { RadiusOptions } from './RadiusOptions';
import { useWatchlistActions } from './useWatchlistActions';

interface WatchOptionsFormProps {
  location: LocationRef;
  onClose(): void;
}

/** Adds `location` to the watchlist, or edits or removes its entry. */
export const WatchOptionsForm = ({
  location,
  onClose,
}: WatchOptionsFormProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { watchLocation, unwatchLocation } = useWatchlistActions();
  const { formatLocationName, formatParentArea } = useLocationFormatters();
  const name = formatLocationName(location);
  // The entry as of opening, so that the form does not change while it slides away.
  const [entry] = useState(
    useAppSelector(state => selectWatchedLocation(state, location)),
  );
  const [alertLevel, setAlertLevel] = useState(entry?.alertLevel ?? 'off');
  const [radiusKm, setRadiusKm] = useState<RadiusKm>();
  const draft = useMemo(() => {
    const initial = entry ?? location;
    return initial.kind === 'city' && radiusKm
      ? { ...initial, radiusKm }
      : initial;
  }, [entry, location, radiusKm]);
  const watchLabel = t('watchlist.named.watch', { name });

  const handleSubmit = () => {
    if (entry) {
      dispatch(watchedLocationUpdated({ id: entry.id, alertLevel, radiusKm }));
    } else {
      watchLocation(draft, alertLevel);
    }
    onClose();
  };

  return (
    <>
      <SheetHeader
        title={entry ? name : watchLabel}
        subtitle={formatParentArea(location)}
        onClose={onClose}
      />
      <View style={styles.content}>
        {draft.kind === 'city' && (
          <RadiusOptions city={draft} onChange={setRadiusKm} />
        )}
        <AlertLevelOptions
          location={draft}
          value={alertLevel}
          onChange={setAlertLevel}
        />
        <FilledButton
          label={entry ? t('common.save') : watchLabel}
          onPress={handleSubmit}
        />
        {entry && (
          <TextButton
            label={t('watchlist.options.remove')}
            color="red"
            onPress={() => {
              unwatchLocation(entry);
              onClose();
            }}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
