import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { selectCountryCoverage } from '../../store/selectors/coverageSelectors';
import { createLocationDetailSelector } from '../../store/selectors/locationDetailSelectors';
import type { RootScreenProps } from '../../types/navigation.types';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { CoverageNotice } from '../coverage/CoverageNotice';
import { LocationSections } from './detail/LocationSections';
import { LocationFigures } from './detail/LocationFigures';
import { LocationHero } from './detail/LocationHero';
import { LatestSection } from './detail/LatestSection';
import { ShareLocationButton } from './detail/ShareLocationButton';

/** The scroll offset at which the name in the hero has left the screen. */
const HERO_NAME_BOTTOM = 56;

/** The page of a country or a city. */
export const LocationDetailScreen = ({
  route: { params },
}: RootScreenProps<'LocationDetail'>) => {
  const { formatLocationName } = useLocationFormatters();
  const selectDetail = useMemo(
    () => createLocationDetailSelector(params.location),
    [params.location],
  );
  const detail = useAppSelector(selectDetail);
  const { location } = detail;
  const coverage = useAppSelector(
    state => selectCountryCoverage(state, location.countryCode),
    shallowEqual,
  );
  const [isHeroNameHidden, setIsHeroNameHidden] = useState(false);

  return (
    <ScreenLayout
      title={isHeroNameHidden ? formatLocationName(location) : ''}
      isHero
      actions={<ShareLocationButton detail={detail} coverage={coverage} />}
    >
      <ScrollContent
        hero={<LocationHero detail={detail} />}
        heroOverlap={36}
        isRefreshable
        onScroll={({ nativeEvent }) =>
          setIsHeroNameHidden(nativeEvent.contentOffset.y > HERO_NAME_BOTTOM)
        }
      >
        <LocationFigures detail={detail} coverage={coverage} />
        <CoverageNotice coverage={coverage} />
        <LatestSection detail={detail} coverage={coverage} />
        <LocationSections detail={detail} />
      </ScrollContent>
    </ScreenLayout>
  );
};
