const LATIN_GLYPH_WIDTH_EM = 0.6;
const CJK_PATTERN = /[\u3000-\u9fff]/;

/** Text cannot be measured before it renders, so a layout estimates its width. */
export const estimateTextWidth = (text: string, fontSize: number): number =>
  text.length * fontSize * (CJK_PATTERN.test(text) ? 1 : LATIN_GLYPH_WIDTH_EM);
