import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { LocationTile } from '../../components/locations/LocationTile';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { useOpenLocation } from '../../hooks/useOpenLocation';
import { selectLocationStories } from '../../store/selectors/locationSelectors';
import { spacing } from '../../theme/metrics';
import type { LocationRef } from '../../types/location.types';
import { WatchButton } from './WatchButton';

interface LocationRowProps {
  location: LocationRef;
  /** Defaults to a country's story count, and to a city's country. */
  subtitle?: ReactNode;
  hasWatchButton?: boolean;
  /** Defaults to opening the location's page. */
  onPress?(): void;
}

export const StoryCountCaption = ({ location }: { location: LocationRef }) => {
  const { t } = useTranslation();
  const count = useAppSelector(
    state => selectLocationStories(state, location).length,
  );
  return (
    <AppText variant="caption" color="secondaryText">
      {count === 0
        ? t('locations.noReportsReceived')
        : t('locations.storiesThisWeek', { count })}
    </AppText>
  );
};

export const LocationRow = ({
  location,
  subtitle,
  hasWatchButton,
  onPress,
}: LocationRowProps) => {
  const { formatCountry } = useFormatters();
  const { formatLocationName } = useLocationFormatters();
  const openLocation = useOpenLocation();
  const defaultSubtitle =
    location.kind === 'city' ? (
      formatCountry(location.countryCode)
    ) : (
      <StoryCountCaption location={location} />
    );

  // The buttons are siblings, since a screen reader cannot reach a button inside another.
  return (
    <View style={[styles.row, hasWatchButton && styles.rowWithButton]}>
      <View style={styles.link}>
        <ListRow
          title={formatLocationName(location)}
          subtitle={subtitle ?? defaultSubtitle}
          leading={<LocationTile location={location} />}
          trailing={hasWatchButton ? null : undefined}
          onPress={onPress ?? (() => openLocation(location))}
        />
      </View>
      {hasWatchButton && <WatchButton location={location} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithButton: { paddingRight: spacing.md },
  link: { flex: 1 },
});
