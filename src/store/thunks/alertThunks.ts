import type { TFunction } from 'i18next';
import { findAlerts } from '../../domain/alerts/findAlerts';
import { toCandidate } from '../../domain/alerts/findMatches';
import { isInQuietHours } from '../../domain/alerts/isInQuietHours';
import { createAlertFormatters } from '../../i18n/alertFormatters';
import { createI18n } from '../../i18n/createI18n';
import { createFormatters } from '../../i18n/formatters';
import { resolveLanguage } from '../../i18n/languages';
import type { Alert } from '../../types/alert.types';
import type { LocalNotification } from '../../types/dependencies.types';
import type { WorldEvent } from '../../types/event.types';
import {
  selectAlertInput,
  selectAreAlertsOn,
  selectUnreadAlerts,
} from '../selectors/alertSelectors';
import {
  alertsAdded,
  alertsRead,
  candidatesSuppressed,
} from '../slices/alertsSlice';
import { selectHasUnreadSlices } from '../slices/storageSlice';
import type { AppThunk } from '../store.types';
import { logAppError } from './logAppError';

export const showNotification =
  (
    message: Pick<LocalNotification, 'id' | 'title' | 'body'>,
    t: TFunction,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState, { clock, notifications }) => {
    const isSilent = isInQuietHours(
      getState().preferences.quietHours,
      clock.getNow(),
    );
    const channelName = t(
      isSilent ? 'alerts.quietHours.title' : 'alerts.title',
    );
    return notifications
      .showNotification({ ...message, isSilent, channelName })
      .catch(error => dispatch(logAppError(error)));
  };

const showAlerts =
  (alerts: Alert[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { deviceLocale }) => {
    const language = resolveLanguage(
      getState().preferences.language,
      deviceLocale.getLanguageTags(),
    );
    const { t } = createI18n(language);
    const formatters = createFormatters(
      t,
      language,
      deviceLocale.uses24HourClock(),
    );
    const { formatNotifications } = createAlertFormatters(
      t,
      language,
      formatters,
    );
    await Promise.all(
      formatNotifications(alerts).map(message =>
        dispatch(showNotification(message, t)),
      ),
    );
  };

/** Records the alerts that are due. In the background, it also shows their notifications. */
export const deliverAlerts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, flushUserStorage }) => {
    const state = getState();
    // An unread history would let every recent story alert again.
    if (!selectAreAlertsOn(state) || selectHasUnreadSlices(state)) {
      return;
    }
    const alerts = findAlerts(
      selectAlertInput(state, clock.getNow()),
      state.alerts,
    );
    if (alerts.length === 0) {
      return;
    }
    dispatch(alertsAdded(alerts));
    // An alert that is shown before it is stored would be repeated by the next process.
    if (!state.runtime.isForeground && (await flushUserStorage())) {
      await dispatch(showAlerts(alerts));
    }
  };

/** Marks the alerts of `event` as read, and keeps this revision of it from alerting. */
export const markEventOpened =
  (event: WorldEvent): AppThunk =>
  (dispatch, getState, { clock }) => {
    const alertIds = selectUnreadAlerts(getState())
      .filter(
        alert => alert.reason !== 'advisory' && alert.event.id === event.id,
      )
      .map(({ id }) => id);
    dispatch(alertsRead(alertIds));
    if (selectAreAlertsOn(getState())) {
      dispatch(
        candidatesSuppressed({
          candidates: [toCandidate(event)],
          now: clock.getNow(),
        }),
      );
    }
  };
