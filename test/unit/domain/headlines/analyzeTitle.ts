import { analyzeHeadline } from '../../../../src/domain/headlines/analyzeHeadline';
import type { NewsRecord } from '../../../../src/types/source.types';

export const analyzeTitle = (
  title: string,
  overrides: Partial<NewsRecord> = {},
) => analyzeHeadline({ title, summary: '', ...overrides });
