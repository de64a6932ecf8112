import { DEFAULT_TIMEOUT_MS, defineCustomFeed } from '../../config/sources';
import {
  classifyFeedFailure,
  classifyInvalidResponse,
  type FeedErrorCode,
} from '../../domain/sources/customFeedErrors';
import { findFeedConflict } from '../../domain/sources/customFeedSchema';
import { computeFeedId } from '../../domain/sources/customFeedUrl';
import {
  createFeedPreview,
  type FeedPreview,
} from '../../domain/sources/feedPreview';
import {
  toSourceFailure,
  WebPageError,
} from '../../domain/sources/SourceError';
import type { RequestPolicy } from '../../types/http.types';
import type { AdvertisedFeed } from '../../types/source.types';
import { customFeedRemoved } from '../actions';
import { RequestCanceledError } from '../requestRunner';
import { selectIsOnline } from '../selectors/runtimeSelectors';
import { selectCustomFeeds } from '../selectors/settingsSelectors';
import { customFeedAdded } from '../slices/preferencesSlice';
import { requestsStarted } from '../slices/runtimeSlice';
import type { AppThunk } from '../store.types';
import { fetchSource } from './fetchSource';
import { cancelRefresh } from './refreshSources';

const MAX_ADVERTISED_FEED_COUNT = 6;

const FEED_CHECK_POLICY: RequestPolicy = {
  id: 'feed-check',
  priority: 'interactive',
  timeoutMs: DEFAULT_TIMEOUT_MS,
};

export interface FeedCheck {
  /** Absent if the check failed. */
  preview?: FeedPreview;
  errorCode?: FeedErrorCode;
  /** Present if the address is a web page. */
  advertisedFeeds?: AdvertisedFeed[];
}

const fetchFeedPreview =
  (url: string): AppThunk<Promise<FeedCheck>> =>
  async (_dispatch, getState, extra) => {
    const { clock, createFeedSource, runRequest, yieldToEventLoop } = extra;
    const conflictCode = findFeedConflict(url, selectCustomFeeds(getState()));
    if (conflictCode || !selectIsOnline(getState())) {
      return { errorCode: conflictCode ?? 'offline' };
    }
    const source = createFeedSource({ id: computeFeedId(url), url });
    try {
      const response = await runRequest(FEED_CHECK_POLICY, scheduleRequest =>
        source.fetchEvents({
          now: clock.getNow(),
          scheduleRequest,
          yieldToEventLoop,
          lastSuccessAt: null,
          consecutiveErrorCount: 0,
          cursor: {},
        }),
      );
      const preview = createFeedPreview(url, response, clock.getNow());
      return preview.validCount > 0
        ? { preview }
        : { errorCode: classifyInvalidResponse(response) };
    } catch (error) {
      if (error instanceof WebPageError) {
        return { errorCode: 'webPage', advertisedFeeds: error.advertisedFeeds };
      }
      if (error instanceof RequestCanceledError) {
        return {
          errorCode: selectIsOnline(getState()) ? 'canceled' : 'offline',
        };
      }
      return { errorCode: classifyFeedFailure(toSourceFailure(error)) };
    }
  };

/** Previews the feed at `url`, a valid https URL, or the first feed that the page at `url` advertises. Stores nothing. */
export const checkCustomFeed =
  (url: string): AppThunk<Promise<FeedCheck>> =>
  async dispatch => {
    const check = await dispatch(fetchFeedPreview(url));
    const advertisedFeeds = check.advertisedFeeds?.slice(
      0,
      MAX_ADVERTISED_FEED_COUNT,
    );
    if (!advertisedFeeds?.length) {
      return check;
    }
    const firstCheck = await dispatch(fetchFeedPreview(advertisedFeeds[0].url));
    return { ...firstCheck, advertisedFeeds };
  };

/** Saves a previewed feed with its items. Returns why it cannot be saved, or null. */
export const addCustomFeed =
  ({ feed, response }: FeedPreview): AppThunk<FeedErrorCode | null> =>
  (dispatch, getState) => {
    // The list can have changed since the preview.
    const conflictCode = findFeedConflict(
      feed.url,
      selectCustomFeeds(getState()),
    );
    if (conflictCode === null) {
      dispatch(customFeedAdded(feed));
      dispatch(requestsStarted([feed.id]));
      dispatch(
        fetchSource(defineCustomFeed(feed), {
          kind: 'event',
          id: feed.id,
          fetchEvents: async () => response,
        }),
      );
    }
    return conflictCode;
  };

export const cancelFeedCheck =
  (): AppThunk =>
  (_dispatch, _getState, { cancelRequests }) =>
    cancelRequests(FEED_CHECK_POLICY.id);

export const removeCustomFeed =
  (sourceId: string): AppThunk =>
  dispatch => {
    dispatch(cancelRefresh(sourceId));
    dispatch(customFeedRemoved(sourceId));
  };
