import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ALERT_RETENTION_MS } from '../../domain/alerts/findAlerts';
import type {
  Alert,
  AlertCandidate,
  AlertHistory,
} from '../../types/alert.types';
import { DAY_MS } from '../../utils/time';
import { allDataDeleted } from '../actions';

const MAX_ALERT_COUNT = 1000;

/** Longer than the age limit of a report and than the interval between surges. */
const SUPPRESSION_RETENTION_MS = 2 * DAY_MS;

interface AlertsState extends AlertHistory {
  /** The background refreshes in the 24 h before the last one, oldest first. */
  backgroundCheckTimes: number[];
  /** When the reader last switched background refresh on. */
  backgroundEnabledAt: number | null;
}

const initialState: AlertsState = {
  items: [],
  suppressions: [],
  backgroundCheckTimes: [],
  backgroundEnabledAt: null,
};

// Old records are removed only when new ones arrive, so a wrong clock alone cannot empty the history.
export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsAdded: (state, { payload: alerts }: PayloadAction<Alert[]>) => {
      state.items = [...alerts, ...state.items]
        .filter(
          ({ createdAt }) =>
            alerts[0].createdAt - createdAt < ALERT_RETENTION_MS,
        )
        .slice(0, MAX_ALERT_COUNT);
    },
    alertsRead: (state, { payload: alertIds }: PayloadAction<string[]>) => {
      state.items
        .filter(({ id }) => alertIds.includes(id))
        .forEach(alert => (alert.isRead = true));
    },
    candidatesSuppressed: (
      state,
      {
        payload: { candidates, now },
      }: PayloadAction<{ candidates: AlertCandidate[]; now: number }>,
    ) => {
      const candidateIds = new Set(candidates.map(({ id }) => id));
      state.suppressions = [
        ...state.suppressions.filter(
          ({ id, createdAt }) =>
            !candidateIds.has(id) && now - createdAt < SUPPRESSION_RETENTION_MS,
        ),
        ...candidates.map(candidate => ({ ...candidate, createdAt: now })),
      ];
    },
    backgroundRefreshEnabled: (
      state,
      { payload: now }: PayloadAction<number>,
    ) => {
      state.backgroundEnabledAt = now;
    },
    backgroundCheckCompleted: (
      state,
      { payload: now }: PayloadAction<number>,
    ) => {
      state.backgroundCheckTimes = [
        ...state.backgroundCheckTimes.filter(
          time => time < now && now - time < DAY_MS,
        ),
        now,
      ];
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const {
  alertsAdded,
  alertsRead,
  candidatesSuppressed,
  backgroundRefreshEnabled,
  backgroundCheckCompleted,
} = alertsSlice.actions;
