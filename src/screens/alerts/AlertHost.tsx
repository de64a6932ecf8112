import { useEffect, useRef, useState } from 'react';
import { showToast } from '../../components/common/ToastHost';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  selectAlerts,
  selectAreAlertsOn,
} from '../../store/selectors/alertSelectors';
import { selectIsForeground } from '../../store/selectors/runtimeSelectors';
import { notificationPressed } from '../../store/slices/runtimeSlice';
import { usePreference } from '../settings/usePreference';
import { BackgroundRefreshDialog } from './BackgroundRefreshDialog';
import { useAlertFormatters } from './useAlertFormatters';
import { useOpenAlert } from './useOpenAlert';

const useNotificationPresses = () => {
  const { notifications } = useDependencies();
  const dispatch = useAppDispatch();
  const openAlert = useOpenAlert();
  const alerts = useAppSelector(selectAlerts);
  const pressedId = useAppSelector(
    state => state.runtime.pressedNotificationId,
  );
  const handledIdRef = useRef<string | null>(null);

  useEffect(() => {
    notifications.getLaunchNotificationId().then(id => {
      if (id !== null && id !== handledIdRef.current) {
        dispatch(notificationPressed(id));
      }
    });
  }, [notifications, dispatch]);

  useEffect(() => {
    if (pressedId !== null) {
      handledIdRef.current = pressedId;
      dispatch(notificationPressed(null));
      openAlert(alerts.find(({ id }) => id === pressedId));
    }
  }, [pressedId, alerts, dispatch, openAlert]);
};

const useAlertToasts = () => {
  const { t } = useTranslation();
  const { formatSummaryLine } = useAlertFormatters();
  const openAlert = useOpenAlert();
  const alerts = useAppSelector(selectAlerts);
  const isForeground = useAppSelector(selectIsForeground);
  const previousAlertsRef = useRef(alerts);

  useEffect(() => {
    const previousIds = new Set(previousAlertsRef.current.map(({ id }) => id));
    const newAlerts = alerts.filter(({ id }) => !previousIds.has(id));
    previousAlertsRef.current = alerts;
    if (newAlerts.length > 0 && isForeground) {
      const singleAlert = newAlerts.length === 1 ? newAlerts[0] : undefined;
      showToast({
        message: singleAlert
          ? formatSummaryLine(singleAlert)
          : t('alerts.newAlerts', { count: newAlerts.length }),
        action: {
          label: t('alerts.view'),
          onPress: () => openAlert(singleAlert),
        },
      });
    }
  }, [alerts, isForeground, t, formatSummaryLine, openAlert]);
};

/** Opens pressed notifications, shows new alerts in a toast, and asks for what alerts need when they are switched on. */
export const AlertHost = () => {
  const { t } = useTranslation();
  const openAlert = useOpenAlert();
  const { notifications } = useDependencies();
  const areAlertsOn = useAppSelector(selectAreAlertsOn);
  const [backgroundRefresh] = usePreference('backgroundRefresh');
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const wereAlertsOnRef = useRef(areAlertsOn);
  useNotificationPresses();
  useAlertToasts();

  useEffect(() => {
    if (areAlertsOn && !wereAlertsOnRef.current) {
      notifications
        .requestPermission()
        .then(permission => {
          if (permission === 'denied') {
            showToast({
              message: t('alerts.warnings.denied.title'),
              action: {
                label: t('alerts.view'),
                onPress: () => openAlert(undefined),
              },
            });
          }
        })
        .finally(() => setIsOfferOpen(backgroundRefresh !== 'always'));
    }
    wereAlertsOnRef.current = areAlertsOn;
  }, [areAlertsOn, backgroundRefresh, notifications, t, openAlert]);

  return (
    isOfferOpen && (
      <BackgroundRefreshDialog
        purpose="alerts"
        onDismiss={() => setIsOfferOpen(false)}
      />
    )
  );
};
