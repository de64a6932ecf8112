import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while the caller is mounted and its screen has focus. */
export const useBackButton = (onPress: () => void) =>
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onPress();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onPress]),
  );
