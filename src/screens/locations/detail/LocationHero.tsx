import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { HeroTag } from '../../../components/locations/HeroTag';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import { advisesAgainstTravel } from '../../../domain/advisories/advisoryPredicates';
import type { LocationDetail } from '../../../domain/locations/buildLocationDetail';
import { hasOngoingWar } from '../../../domain/map/conflictZones';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocationFormatters } from '../../../hooks/useLocationFormatters';
import { useTimeLabel } from '../../../hooks/useTimeLabel';
import { selectCountryAdvisories } from '../../../store/selectors/advisorySelectors';
import { selectOutageCountryCodes } from '../../../store/selectors/locationSelectors';
import { selectDevelopingStoryIds } from '../../../store/selectors/storySelectors';
import { spacing } from '../../../theme/metrics';
import type { TravelAdvisory } from '../../../types/advisory.types';
import { WatchButton } from '../WatchButton';

/** A longer word in the largest type would break on a narrow phone. */
const MAX_LARGE_NAME_LENGTH = 14;

const AdvisoryTag = ({ advisory }: { advisory: TravelAdvisory }) => {
  const { t } = useTranslation();
  const { formatAdvisory, formatDate } = useFormatters();
  return (
    <HeroTag
      icon="alert-circle"
      label={t('locations.advice.tag', {
        advice: formatAdvisory(advisory),
        issuer: t(`locations.advice.issuers.${advisory.issuerCode}`),
        date: useTimeLabel(advisory.issuedAt, formatDate),
      })}
      isUrgent={advisory.level === 4}
    />
  );
};

export const LocationHero = memo(({ detail }: { detail: LocationDetail }) => {
  const { location, stories } = detail;
  const { countryCode } = location;
  const { t } = useTranslation();
  const { formatLocationName, formatParentArea } = useLocationFormatters();
  const advisory = useAppSelector(state =>
    selectCountryAdvisories(state, countryCode).find(advisesAgainstTravel),
  );
  const hasOutage = useAppSelector(selectOutageCountryCodes).includes(
    countryCode,
  );
  const developingStoryIds = useAppSelector(selectDevelopingStoryIds);
  const name = formatLocationName(location);
  const overline =
    location.kind === 'city'
      ? t('locations.cityOverline', {
          country: formatParentArea(location),
          radiusKm: location.radiusKm,
        })
      : formatParentArea(location);

  return (
    <View>
      <View style={styles.heading}>
        <View style={styles.name}>
          <AppText variant="label" color="onHeroSecondary">
            {overline}
          </AppText>
          <AppText
            variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
            weight="bold"
            color="onHero"
            role="heading"
          >
            {name}
          </AppText>
        </View>
        <WatchButton location={location} isOnHero />
      </View>
      <View style={styles.tags}>
        {advisory && <AdvisoryTag advisory={advisory} />}
        {hasOngoingWar(countryCode) && (
          <HeroTag
            icon="sword-cross"
            label={t(`locations.ongoingWar.${location.kind}`)}
          />
        )}
        {stories.some(({ id }) => developingStoryIds.has(id)) && (
          <HeroTag icon="trending-up" label={t('locations.developing')} />
        )}
        {hasOutage && (
          <HeroTag icon="wifi-off" label={t('locations.outage.title')} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  name: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
