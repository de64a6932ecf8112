import { decodeBody } from '../../../src/api/decodeBody';

const declareEncoding = (name: string) =>
  `<?xml version="1.0" encoding="${name}"?>`;

it.each([
  ['UTF-8 by default', Buffer.from('Bogotá'), undefined],
  [
    'by the byte order mark',
    Buffer.from('\ufeffBogotá', 'utf16le'),
    'text/xml; charset=utf-8',
  ],
  [
    'by the header',
    Buffer.from(`${declareEncoding('UTF-8')}Bogotá`, 'latin1'),
    'text/xml; charset="ISO-8859-1"',
  ],
  [
    'by the XML declaration',
    Buffer.from(`${declareEncoding('ISO-8859-1')}Bogotá`, 'latin1'),
    'text/xml',
  ],
  [
    'UTF-8 for an unknown charset',
    Buffer.from('Bogotá'),
    'text/xml; charset=none',
  ],
])('decodes %s', (_, bytes, contentType) => {
  expect(decodeBody(bytes, contentType)).toMatch(/Bogotá$/);
});

it('decodes a multi-byte encoding', () => {
  const bytes = Buffer.from(
    `${declareEncoding('gb2312')}\xb1\xb1\xbe\xa9`,
    'latin1',
  );

  expect(decodeBody(bytes)).toMatch(/北京$/);
});
