import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast } from '../../components/common/ToastHost';
import { SHEET_PROPS, SheetBackdrop } from '../../components/maps/sheetParts';
import { spacing } from '../../theme/metrics';
import type { LocationRef } from '../../types/location.types';
import { useBackButton } from '../map/useBackButton';
import { WatchOptionsForm } from './WatchOptionsForm';

interface WatchOptionsSheetProps {
  location: LocationRef;
  onDismiss(): void;
}

/** Opens when it mounts. */
export const WatchOptionsSheet = ({
  location,
  onDismiss,
}: WatchOptionsSheetProps) => {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  const closeSheet = useCallback(() => sheetRef.current?.dismiss(), []);
  useBackButton(closeSheet);

  useEffect(() => {
    // Either would cover the options.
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
          <WatchOptionsForm location={location} onClose={closeSheet} />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};
