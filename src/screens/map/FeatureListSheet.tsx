import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { memo, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Divider } from '../../components/common/Divider';
import { ListRow } from '../../components/common/ListRow';
import {
  SHEET_PROPS,
  SheetHeader,
  type SheetHeaderProps,
  type SheetProps,
} from '../../components/maps/sheetParts';
import { useFeatureTitle } from '../../components/maps/useFeatureTitle';
import { useTranslation } from '../../contexts/TranslationContext';
import { isStoryFeature } from '../../domain/map/featureKinds';
import { LAYER_SYMBOLS } from '../../theme/mapSymbols';
import type { MapFeature } from '../../types/map.types';
import { StoryRow } from '../common/StoryRow';
import { useBackButton } from '../../hooks/useBackButton';
import { useFeatureByline } from './useFeatureByline';
import { useOpenFeature } from './useOpenFeature';

/** More than a sheet shows at once. */
const ROW_BATCH_SIZE = 7;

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

const renderRow = ({ item }: { item: MapFeature }) =>
  isStoryFeature(item) ? (
    <StoryRow story={item.story} />
  ) : (
    <FeatureRow feature={item} />
  );

interface FeatureListSheetProps extends SheetProps, SheetHeaderProps {
  features: readonly MapFeature[];
  footer?: ReactElement;
}

export const FeatureListSheet = ({
  features,
  footer,
  maxHeight,
  onHeightChange,
  ...headerProps
}: FeatureListSheetProps) => {
  const { title, onClose } = headerProps;

  useBackButton(onClose);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <BottomSheet
      {...SHEET_PROPS}
      maxDynamicContentSize={maxHeight}
      onClose={onClose}
    >
      <BottomSheetFlatList
        data={features}
        renderItem={renderRow}
        initialNumToRender={ROW_BATCH_SIZE}
        maxToRenderPerBatch={ROW_BATCH_SIZE}
        windowSize={7}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<SheetHeader {...headerProps} />}
        ListFooterComponent={footer}
        stickyHeaderIndices={[0]}
        onContentSizeChange={(_width: number, height: number) =>
          onHeightChange(Math.min(height, maxHeight))
        }
      />
    </BottomSheet>
  );
};
