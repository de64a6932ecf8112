import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { createCountryRef } from '../../domain/locations/locationRefs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { alertsRead } from '../../store/slices/alertsSlice';
import type { Alert } from '../../types/alert.types';

/** Returns a function that opens an alert's item or country, or the list of alerts if it is given none. */
export const useOpenAlert = () => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    (alert: Alert | undefined) => {
      if (!alert) {
        navigation.navigate('Alerts');
        return;
      }
      dispatch(alertsRead([alert.id]));
      // `navigate` would replace the parameters of an open screen of the same name.
      navigation.dispatch(
        alert.reason === 'advisory'
          ? StackActions.push('LocationDetail', {
              location: createCountryRef(alert.change.countryCode),
            })
          : StackActions.push('ItemDetail', {
              eventId: alert.event.id,
              snapshot: alert.event,
            }),
      );
    },
    [navigation, dispatch],
  );
};
