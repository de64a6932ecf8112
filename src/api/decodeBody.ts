import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { SourceError } from '../domain/sources/SourceError';
import { MAX_RESPONSE_BYTES } from './limits';

const CHARSET_PATTERN = /charset=["']?([\w:.-]+)/i;

/** Decodes by the byte order mark, else `contentType`, else the document's own declaration, else as UTF-8. */
export const decodeBody = (bytes: Uint8Array, contentType = ''): string => {
  if (bytes.length > MAX_RESPONSE_BYTES) {
    throw new SourceError(
      'responseTooLarge',
      `Response exceeds ${MAX_RESPONSE_BYTES} bytes`,
    );
  }
  const encoding = getEncoding(bytes, {
    transportLayerEncodingLabel: CHARSET_PATTERN.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
  });
  return legacyHookDecode(bytes, encoding);
};
