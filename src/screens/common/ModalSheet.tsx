import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { spacing } from '../../theme/metrics';
import { hideToast } from '../../components/common/ToastHost';
import { SHEET_PROPS, SheetBackdrop } from '../../components/maps/sheetParts';

interface ModalSheetProps {
  renderContent(closeSheet: () => void): ReactNode;
  onDismiss(): void;
}

/** A scrolling sheet over a backdrop, which opens when it mounts. */
export const ModalSheet = ({ renderContent, onDismiss }: ModalSheetProps) => {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  const closeSheet = useCallback(() => sheetRef.current?.dismiss(), []);
  useBackButton(closeSheet);

  useEffect(() => {
    // Either would cover the sheet.
    Keyboard.dismiss();
    hideToast();
    sheetRef.current?.present();
  }, []);

  return (
    <BottomSheetModal
      {...SHEET_PROPS}
      ref={sheetRef}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      backdropComponent={SheetBackdrop}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={closeSheet}
          style={{ paddingBottom: insets.bottom + spacing.md }}
        >
          {renderContent(closeSheet)}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};
