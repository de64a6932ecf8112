import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAreAlertsOn } from '../../store/selectors/alertSelectors';
import { selectIsForeground } from '../../store/selectors/runtimeSelectors';
import type { NotificationPermission } from '../../types/dependencies.types';
import { SECOND_MS } from '../../utils/time';

const POLL_INTERVAL_MS = SECOND_MS;

/** Polls the two system settings that alerts depend on, since neither reports a change. Null means not read yet. */
export const useSystemAlertStatus = () => {
  const { notifications, backgroundTasks } = useDependencies();
  const isForeground = useAppSelector(selectIsForeground);
  const [permission, setPermission] = useState<NotificationPermission | null>(
    null,
  );
  const [isRestricted, setIsRestricted] = useState(false);

  useEffect(() => {
    const readSettings = () => {
      notifications.getPermission().then(setPermission);
      backgroundTasks.isRestricted().then(setIsRestricted);
    };
    readSettings();
    const timer = isForeground
      ? setInterval(readSettings, POLL_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [notifications, backgroundTasks, isForeground]);

  return { permission, isRestricted };
};

/** True if alerts are on and the system blocks their notifications. Read on each return to the app. */
export const useAreAlertsBlocked = (): boolean => {
  const { notifications } = useDependencies();
  const isForeground = useAppSelector(selectIsForeground);
  const isFocused = useIsFocused();
  const areAlertsOn = useAppSelector(selectAreAlertsOn);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (areAlertsOn && isForeground && isFocused) {
      notifications
        .getPermission()
        .then(permission => setIsDenied(permission === 'denied'));
    }
  }, [notifications, areAlertsOn, isForeground, isFocused]);

  return areAlertsOn && isDenied;
};
