import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { TextButton } from '../../components/common/TextButton';
import type { SheetProps } from '../../components/maps/sheetParts';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { createCountryRef } from '../../domain/locations/locationRefs';
import { sortByImportance } from '../../domain/map/featureImportance';
import { isStoryFeature } from '../../domain/map/featureKinds';
import { useOpenLocation } from '../../hooks/useOpenLocation';
import { spacing } from '../../theme/metrics';
import type { TimeWindow } from '../../types/event.types';
import type { CityRef, LocationRef } from '../../types/location.types';
import type { MapFeature } from '../../types/map.types';
import { WatchButton } from '../locations/WatchButton';
import { FeatureListSheet } from './FeatureListSheet';

const CountryLink = ({
  countryCode,
  title,
}: {
  countryCode: string;
  title: string;
}) => {
  const { t } = useTranslation();
  const openLocation = useOpenLocation();
  const country = useFormatters().formatCountry(countryCode);
  return (
    <TextButton
      label={country === title ? t('map.stories.countryPage') : country}
      aria-label={t('map.stories.openCountry', { country })}
      trailingIcon="chevron-right"
      onPress={() => openLocation(createCountryRef(countryCode))}
    />
  );
};

const CityLink = ({ city }: { city: CityRef }) => {
  const { t } = useTranslation();
  const openLocation = useOpenLocation();
  return (
    <TextButton
      label={t('map.stories.cityPage')}
      trailingIcon="chevron-right"
      onPress={() => openLocation(city)}
    />
  );
};

interface StorySheetProps extends SheetProps {
  title: string;
  /** What Watch adds to the watchlist. Null at sea. */
  location: LocationRef | null;
  features: readonly MapFeature[];
  timeWindow: TimeWindow;
  toolbar?: ReactElement;
  footer?: ReactElement;
}

/** Lists the stories of a location, most serious first, with Watch and a link to its country. */
export const StorySheet = ({
  location,
  features,
  timeWindow,
  ...sheetProps
}: StorySheetProps) => {
  const { t } = useTranslation();
  const sortedFeatures = useMemo(() => sortByImportance(features), [features]);
  const count = features.filter(isStoryFeature).length;
  const window = t(`common.windows.${timeWindow}`);
  return (
    <FeatureListSheet
      {...sheetProps}
      subtitle={
        <View style={styles.subtitle}>
          <AppText variant="secondary" color="secondaryText">
            {count > 0
              ? t('map.stories.count', { count, window })
              : t('map.stories.none', { window })}
          </AppText>
          {location && (
            <View style={styles.links}>
              {location.kind === 'city' && <CityLink city={location} />}
              <CountryLink
                countryCode={location.countryCode}
                title={sheetProps.title}
              />
            </View>
          )}
        </View>
      }
      action={location && <WatchButton location={location} />}
      features={sortedFeatures}
    />
  );
};

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // The links keep their touch size without adding to the height of the line.
  links: {
    flexDirection: 'row',
    columnGap: spacing.md,
    flexShrink: 1,
    marginVertical: -spacing.md,
  },
});
