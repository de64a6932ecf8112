import { useMemo, useState } from 'react';
import { TextButton } from '../../components/common/TextButton';
import type { SheetProps } from '../../components/maps/sheetParts';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  sortByImportance,
  sortByTime,
} from '../../domain/map/featureImportance';
import type { MapOverlays } from '../../types/mapView.types';
import { FeatureListSheet } from './FeatureListSheet';

const SORT_FUNCTIONS = { severity: sortByImportance, time: sortByTime };

/** Lists everything in view, most serious or newest first. */
export const ViewListSheet = ({
  overlays: { markers, shapes },
  ...sheetProps
}: SheetProps & { overlays: MapOverlays }) => {
  const { t } = useTranslation();
  const [order, setOrder] = useState<keyof typeof SORT_FUNCTIONS>('severity');
  const otherOrder = order === 'severity' ? 'time' : 'severity';
  const features = useMemo(
    () =>
      SORT_FUNCTIONS[order](
        markers.flatMap(marker => marker.features).concat(shapes),
      ),
    [order, markers, shapes],
  );

  const headerProps =
    features.length === 0
      ? {
          title: t('map.list.nothingInView'),
          subtitle: t('map.list.nothingInViewHint'),
        }
      : {
          title: t('map.list.inView', { count: features.length }),
          subtitle: t(`map.list.order.${order}`),
          action: (
            <TextButton
              icon="swap-vertical"
              label={t(`map.list.sortBy.${otherOrder}`)}
              onPress={() => setOrder(otherOrder)}
            />
          ),
        };
  return (
    <FeatureListSheet {...sheetProps} {...headerProps} features={features} />
  );
};
