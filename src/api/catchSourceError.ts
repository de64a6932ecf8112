import { SourceError } from '../domain/sources/SourceError';

/**
 * Resolves with the `SourceError` of a failed page or batch, so that it does
 * not discard the others. A cancellation still rejects.
 */
export const catchSourceError = <Result>(
  request: Promise<Result>,
): Promise<Result | SourceError> =>
  request.catch(error => {
    if (error instanceof SourceError) {
      return error;
    }
    throw error;
  });
