import { DEFAULT_TIMEOUT_MS, defineCustomFeed } from '../../config/sources';
import {
  classifyFeedFailure,
  classifyInvalidRecords,
  type FeedErrorCode,
} from '../../domain/sources/customFeedErrors';
import { findFeedConflict } from '../../domain/sources/customFeedSchema';
import { computeFeedId } from '../../domain/sources/customFeedUrl';
import { toSourceFailure } from '../../domain/sources/SourceError';
import type { EventResponse } from '../../types/source.types';
import type { CustomFeed } from '../../types/user.types';
import { collapseWhitespace, truncateText } from '../../utils/text';
import { getDomain } from '../../utils/url';
import { customFeedRemoved, sourceSucceeded } from '../actions';
import { RequestCanceledError } from '../requestRunner';
import { selectIsOnline } from '../selectors/runtimeSelectors';
import { selectCustomFeeds } from '../selectors/settingsSelectors';
import { customFeedAdded } from '../slices/preferencesSlice';
import type { AppThunk } from '../store.types';
import { cancelRefresh } from './refreshSources';
import { ingestNewsResponse } from './sourceUpdates';

const MAX_FEED_NAME_LENGTH = 60;

const FEED_CHECK_REQUEST = {
  id: 'feed-check',
  timeoutMs: DEFAULT_TIMEOUT_MS,
  priority: 'interactive',
} as const;

type AddFeedResult = { feed: CustomFeed } | { errorCode: FeedErrorCode };

const createCustomFeed = (url: string, title = ''): CustomFeed => ({
  id: computeFeedId(url),
  url,
  name: truncateText(
    collapseWhitespace(title) || getDomain(url),
    MAX_FEED_NAME_LENGTH,
  ),
});

/** Stores `response` with the feed, so that its items appear without a second download. */
const saveFeed =
  (
    url: string,
    response: EventResponse,
    requestedAt: number,
  ): AppThunk<Promise<AddFeedResult>> =>
  async (dispatch, getState, { clock }) => {
    // The list can have changed while the request was in flight.
    const conflictCode = findFeedConflict(url, selectCustomFeeds(getState()));
    if (conflictCode) {
      return { errorCode: conflictCode };
    }
    const feed = createCustomFeed(url, response.feedTitle);
    const context = { source: defineCustomFeed(feed), now: clock.getNow() };
    return dispatch(
      ingestNewsResponse(context.source, response, (update): AddFeedResult => {
        if (!update.recordCount) {
          return { errorCode: classifyInvalidRecords(response.records) };
        }
        dispatch(customFeedAdded(feed));
        dispatch(sourceSucceeded({ ...context, ...update, requestedAt }));
        return { feed };
      }),
    );
  };

/** Requests `url`, a valid https URL, and saves the feed if it has a valid item. */
export const addCustomFeed =
  (url: string): AppThunk<Promise<AddFeedResult>> =>
  async (
    dispatch,
    getState,
    { clock, createFeedSource, runRequest, yieldToEventLoop },
  ) => {
    if (!selectIsOnline(getState())) {
      return { errorCode: 'offline' };
    }
    const source = createFeedSource({ id: computeFeedId(url), url });
    const now = clock.getNow();
    try {
      const response = await runRequest(FEED_CHECK_REQUEST, scheduleRequest =>
        source.fetchEvents({
          now,
          scheduleRequest,
          yieldToEventLoop,
          consecutiveErrorCount: 0,
          lastSuccessAt: null,
          cursor: {},
        }),
      );
      return dispatch(saveFeed(url, response, now));
    } catch (error) {
      if (error instanceof RequestCanceledError) {
        return {
          errorCode: selectIsOnline(getState()) ? 'canceled' : 'offline',
        };
      }
      return { errorCode: classifyFeedFailure(toSourceFailure(error)) };
    }
  };

export const cancelFeedCheck =
  (): AppThunk =>
  (_dispatch, _getState, { cancelRequests }) =>
    cancelRequests(FEED_CHECK_REQUEST.id);

export const removeCustomFeed =
  (sourceId: string): AppThunk =>
  dispatch => {
    dispatch(cancelRefresh(sourceId));
    dispatch(customFeedRemoved(sourceId));
  };
