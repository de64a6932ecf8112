import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { SheetFooter, type SheetProps } from '../../components/maps/sheetParts';
import { useTranslation } from '../../contexts/TranslationContext';
import { buildStoryFeatures } from '../../domain/map/storyFeatures';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { selectLocationStoriesInWindow } from '../../store/selectors/mapSelectors';
import type { TimeWindow } from '../../types/event.types';
import type { LocationRef } from '../../types/location.types';
import { StorySheet } from './StorySheet';

interface LocationStorySheetProps extends SheetProps {
  location: LocationRef;
  timeWindow: TimeWindow;
}

/** The stories of a country or city that the reader searched for. */
export const LocationStorySheet = (props: LocationStorySheetProps) => {
  const { location, timeWindow } = props;
  const { t } = useTranslation();
  const { formatLocationLabel } = useLocationFormatters();
  const stories = useAppSelector(
    state => selectLocationStoriesInWindow(state, location, timeWindow),
    shallowEqual,
  );
  const features = useMemo(() => buildStoryFeatures(stories), [stories]);
  return (
    <StorySheet
      {...props}
      title={formatLocationLabel(location)}
      features={features}
      footer={
        features.length === 0 ? (
          <SheetFooter>
            <AppText variant="secondary" color="secondaryText">
              {t('map.stories.noneCaveat')}
            </AppText>
          </SheetFooter>
        ) : undefined
      }
    />
  );
};
