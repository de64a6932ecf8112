import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Fragment, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../components/common/Divider';
import { TextButton } from '../../components/common/TextButton';
import { LayerRow } from '../../components/maps/LayerRow';
import {
  SHEET_PROPS,
  SheetBackdrop,
  SheetHeader,
} from '../../components/maps/sheetParts';
import { filterByBox } from '../../domain/map/featureGeometry';
import { getViewBox } from '../../domain/map/projection';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLayerStatuses } from '../../store/selectors/mapSelectors';
import { selectNow } from '../../store/selectors/runtimeSelectors';
import { spacing } from '../../theme/metrics';
import type { MapLayer } from '../../types/map.types';
import type { FeaturesByLayer, Viewport } from '../../types/mapView.types';
import { useBackButton } from './useBackButton';

interface LayerSheetProps {
  featuresByLayer: FeaturesByLayer;
  viewport: Viewport;
  activeLayers: readonly MapLayer[];
  onToggle(layer: MapLayer): void;
  onReset(): void;
  onDismiss(): void;
}

/** Opens when it mounts. */
export const LayerSheet = ({
  featuresByLayer,
  viewport,
  activeLayers,
  onToggle,
  onReset,
  onDismiss,
}: LayerSheetProps) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const statuses = useAppSelector(selectLayerStatuses);
  const now = useAppSelector(selectNow);
  const sheetRef = useRef<BottomSheetModal>(null);
  const viewBox = getViewBox(viewport);

  const closeSheet = useCallback(() => sheetRef.current?.dismiss(), []);
  useEffect(() => sheetRef.current?.present(), []);
  useBackButton(closeSheet);

  return (
    <BottomSheetModal
      {...SHEET_PROPS}
      ref={sheetRef}
      topInset={insets.top + spacing.xxl}
      backdropComponent={SheetBackdrop}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={closeSheet}
          style={{ paddingBottom: insets.bottom + spacing.sm }}
        >
          <SheetHeader
            title={t('map.layers.title')}
            subtitle={t('map.layers.subtitle')}
            action={
              <TextButton label={t('map.layers.reset')} onPress={onReset} />
            }
            onClose={closeSheet}
          />
          {statuses.map(({ layer, status }, index) => (
            <Fragment key={layer}>
              {index > 0 && <Divider />}
              <LayerRow
                layer={layer}
                status={status}
                featureCount={
                  filterByBox(featuresByLayer[layer], viewBox).length
                }
                isActive={activeLayers.includes(layer)}
                now={now}
                onToggle={() => onToggle(layer)}
              />
            </Fragment>
          ))}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};
