import { createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { findCandidates } from '../domain/alerts/findMatches';
import { cacheCleared } from './actions';
import { slicesReplaced } from './rootReducer';
import {
  selectAlertInput,
  selectAreAlertsOn,
  selectConfiguredRules,
  selectIsBackgroundRefreshOn,
} from './selectors/alertSelectors';
import { selectIsLoading } from './selectors/runtimeSelectors';
import {
  backgroundRefreshEnabled,
  candidatesSuppressed,
} from './slices/alertsSlice';
import { preferencesChanged } from './slices/preferencesSlice';
import { clockTicked } from './slices/runtimeSlice';
import type { AppDispatch, AppThunk, RootState } from './store.types';
import { deliverAlerts } from './thunks/alertThunks';
import { updateBackgroundSchedule } from './thunks/updateBackgroundSchedule';

/** Suppresses the candidates of `state` that `exemptState` lacks. */
const suppressCandidates =
  (state: RootState, exemptState: RootState): AppThunk =>
  (dispatch, _getState, { clock }) => {
    const now = clock.getNow();
    const exemptIds = new Set(
      findCandidates(selectAlertInput(exemptState, now)).map(({ id }) => id),
    );
    const candidates = findCandidates(selectAlertInput(state, now)).filter(
      ({ id }) => !exemptIds.has(id),
    );
    if (candidates.length > 0) {
      dispatch(candidatesSuppressed({ candidates, now }));
    }
  };

const hasRuleChange = (
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean =>
  action.type !== REHYDRATE &&
  selectAreAlertsOn(state) &&
  (!selectAreAlertsOn(previousState) ||
    state.watchlist !== previousState.watchlist ||
    state.savedSearches !== previousState.savedSearches ||
    state.preferences !== previousState.preferences);

/** Reacts to state changes, so that no screen that edits a rule has to know about alerts. */
export const createAlertListeners = () => {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  // A new rule does not alert for what the cache already holds.
  startListening({
    predicate: hasRuleChange,
    effect: (_action, { dispatch, getState, getOriginalState }) =>
      dispatch(suppressCandidates(getState(), getOriginalState())),
  });

  // A report that is downloaded again after `cacheCleared` does not alert.
  startListening({
    actionCreator: cacheCleared,
    effect: (_action, { dispatch, getState, getOriginalState }) =>
      dispatch(suppressCandidates(getOriginalState(), getState())),
  });

  // Adding a rule resets `areAlertsPaused`.
  startListening({
    predicate: (action, state, previousState) =>
      previousState.preferences.areAlertsPaused &&
      !slicesReplaced.match(action) &&
      selectConfiguredRules(previousState).length <
        selectConfiguredRules(state).length,
    effect: (_action, { dispatch }) => {
      dispatch(preferencesChanged({ areAlertsPaused: false }));
    },
  });

  // The clock's tick covers a slow link, on which a refresh lasts minutes.
  startListening({
    predicate: (action, state, previousState) =>
      state.runtime.isForeground &&
      (clockTicked.match(action) ||
        (selectIsLoading(previousState) && !selectIsLoading(state))),
    effect: (_action, { dispatch }) => dispatch(deliverAlerts()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      action.type !== REHYDRATE &&
      selectIsBackgroundRefreshOn(state) !==
        selectIsBackgroundRefreshOn(previousState),
    effect: (_action, { dispatch, getState }) => {
      if (selectIsBackgroundRefreshOn(getState())) {
        dispatch(backgroundRefreshEnabled(getState().runtime.now));
      }
      return dispatch(updateBackgroundSchedule());
    },
  });

  return middleware;
};
