import { validateQuote } from '../../domain/markets/validateQuote';
import { validateEach } from '../../domain/sources/validateEach';
import type { QuoteResponse } from '../../types/source.types';
import type { SourceUpdate } from '../actions';

export const createQuoteUpdate = (
  response: QuoteResponse,
  now: number,
): SourceUpdate => {
  const { validRecords, skipReasons } = validateEach(response.quotes, quote =>
    validateQuote(quote, now),
  );
  return {
    recordCount: validRecords.length,
    skipReasons: [...response.skipReasons, ...skipReasons],
    cursor: response.cursor,
    quotes: validRecords,
  };
};
