import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/common/Divider';
import { ListRow } from '../../components/common/ListRow';
import { SHEET_PROPS, SheetHeader } from '../../components/maps/sheetParts';
import { useFeatureTitle } from '../../components/maps/useFeatureTitle';
import { LAYER_SYMBOLS } from '../../theme/symbols';
import type { MapFeature } from '../../types/map.types';
import { useBackButton } from './useBackButton';
import { useFeatureByline } from './useFeatureByline';
import { useOpenFeature } from './useOpenFeature';

const FeatureRow = memo(({ feature }: { feature: MapFeature }) => {
  const { t } = useTranslation();
  const title = useFeatureTitle(feature);
  const byline = useFeatureByline(feature);
  const openFeature = useOpenFeature();
  return (
    <ListRow
      title={title}
      subtitle={byline}
      symbol={LAYER_SYMBOLS[feature.layer]}
      accessibilityHint={t(`common.layers.${feature.layer}`)}
      onPress={() => openFeature(feature)}
    />
  );
});

const renderRow = ({ item }: { item: MapFeature }) => (
  <FeatureRow feature={item} />
);

interface FeatureListSheetProps {
  title: string;
  subtitle?: string;
  features: readonly MapFeature[];
  maxHeight: number;
  onHeightChange(height: number): void;
  onClose(): void;
}

/** Lists features newest first, with the bundled ones last. */
export const FeatureListSheet = ({
  title,
  subtitle,
  features,
  maxHeight,
  onHeightChange,
  onClose,
}: FeatureListSheetProps) => {
  const sortedFeatures = useMemo(
    () =>
      [...features].sort((a, b) => (b.observedAt ?? 0) - (a.observedAt ?? 0)),
    [features],
  );

  useBackButton(onClose);

  return (
    <BottomSheet
      {...SHEET_PROPS}
      maxDynamicContentSize={maxHeight}
      onClose={onClose}
    >
      <BottomSheetFlatList
        data={sortedFeatures}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
        }
        stickyHeaderIndices={[0]}
        onContentSizeChange={(_width: number, height: number) =>
          onHeightChange(Math.min(height, maxHeight))
        }
      />
    </BottomSheet>
  );
};
