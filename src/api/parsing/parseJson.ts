import { createBodyError } from './createBodyError';

export const parseJson = (body: string): unknown => {
  try {
    // trim() also removes a byte order mark, which JSON.parse rejects.
    return JSON.parse(body.trim());
  } catch {
    throw createBodyError(body, 'valid JSON');
  }
};
