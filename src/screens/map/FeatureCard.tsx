import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { FilledButton } from '../../components/common/FilledButton';
import { IconTile } from '../../components/common/IconTile';
import {
  SHEET_PROPS,
  SheetCloseButton,
  type SheetProps,
} from '../../components/maps/sheetParts';
import { useFeatureTitle } from '../../components/maps/useFeatureTitle';
import { useTranslation } from '../../contexts/TranslationContext';
import { isBundledFeature } from '../../domain/map/featureKinds';
import { spacing } from '../../theme/metrics';
import { LAYER_SYMBOLS } from '../../theme/mapSymbols';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';
import type { MapFeature } from '../../types/map.types';
import { RelatedStories } from './RelatedStories';
import { useBackButton } from '../../hooks/useBackButton';
import { useFeatureByline } from './useFeatureByline';
import { useOpenFeature } from './useOpenFeature';

interface FeatureCardProps extends SheetProps {
  feature: MapFeature;
}

export const FeatureCard = ({
  feature,
  maxHeight,
  onHeightChange,
  onClose,
}: FeatureCardProps) => {
  const { t } = useTranslation();
  const title = useFeatureTitle(feature);
  const byline = useFeatureByline(feature);
  const openFeature = useOpenFeature();
  const symbol = LAYER_SYMBOLS[feature.layer];
  const { kind } = feature.details;
  const hasCaveat =
    kind === 'conflictZone' || kind === 'pipeline' || kind === 'scanOrigin';

  useBackButton(onClose);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <BottomSheet
      {...SHEET_PROPS}
      maxDynamicContentSize={maxHeight}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          key={feature.id}
          onLayout={({ nativeEvent: { layout } }) =>
            onHeightChange(Math.min(layout.height, maxHeight))
          }
          style={styles.content}
        >
          <View style={styles.summary}>
            <IconTile {...symbol} />
            <View style={styles.text}>
              <AppText
                variant="label"
                color={symbol.hue}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {t(`common.layers.${feature.layer}`)}
              </AppText>
              <AppText
                variant="section"
                role="heading"
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {title}
              </AppText>
              <AppText
                variant="secondary"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {byline}
              </AppText>
              {hasCaveat && (
                <AppText
                  variant="secondary"
                  color="secondaryText"
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                >
                  {t(`map.shortCaveats.${kind}`)}
                </AppText>
              )}
            </View>
            <View style={styles.closeButton}>
              <SheetCloseButton onClose={onClose} />
            </View>
          </View>
          <FilledButton
            label={t('map.viewDetails')}
            onPress={() => openFeature(feature)}
          />
          {isBundledFeature(feature) && <RelatedStories feature={feature} />}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  closeButton: { marginTop: -spacing.md, marginHorizontal: -spacing.md },
});
