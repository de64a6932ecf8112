import { cleanText } from '../../utils/text';
import { MAX_SUMMARY_HTML_LENGTH } from '../limits';
import { convertHtmlToText, decodeEntities, removeTags } from './markup';

const CDATA_MARKER_PATTERN = /<!\[CDATA\[|\]\]>/g;
const HIDDEN_MARKUP_PATTERN = /<!--[^]*?-->|<(script|style)\b[^]*?<\/\1>/gi;
const TAG_PATTERN = /<\/?([a-z][\w:-]*)(?:\s[^<>]*|\/)?>/gi;
const UNAMBIGUOUS_TAG_PATTERN =
  /^<\/|\/>$|=|^<(?:[abipu]|w?br|h[1-6r]|em|strong|span|div)>/i;
// Publishers escape punctuation twice by mistake, as in `&amp;#8217;`. An angle
// bracket that is escaped twice belongs to a headline about markup.
const DOUBLE_ESCAPED_PATTERN = /&(?![lg]t;)#?\w{2,8};/g;

// A dateline names the reporter's city, which must not become the event's location.
const DATELINE_PATTERN =
  /^[^()]{0,60}(?:\((?:Yonhap|Reuters|AP|AFP)\) ?[-–—]{1,2} ?|\d \(CNA\) )/;
const READ_MORE_PATTERN =
  /(?:Continue [Rr]eading|Read [Mm]ore|Follow DW[\w ]{0,30}|DW has (?:more|the latest))[ .…»→]*$/;
const TRUNCATION_MARK_PATTERN = / ?\[(?:\.\.\.|…)\]$/;
const SENTENCE_END_PATTERN = /[.!?…]["'”’]?$/;
const ATTRIBUTION_PATTERN = / (?:appeared first|first appeared) on /;

const truncateHtml = (html: string): string =>
  html.length > MAX_SUMMARY_HTML_LENGTH
    ? html.slice(0, MAX_SUMMARY_HTML_LENGTH).replace(/<[^<>]*$/, '')
    : html;

/** Keeps a start tag without attributes or an end tag, as in "Flaw in <script> parsing". */
const removeTitleMarkup = (title: string): string =>
  title
    .replace(HIDDEN_MARKUP_PATTERN, ' ')
    .replace(TAG_PATTERN, (tag, name) =>
      UNAMBIGUOUS_TAG_PATTERN.test(tag) || title.includes(`</${name}>`)
        ? removeTags(tag)
        : tag,
    );

/** Reads a title that is not declared as HTML, although publishers put markup in it. */
export const readPlainTitle = (xml: string): string => {
  const text = decodeEntities(
    truncateHtml(xml).replace(CDATA_MARKER_PATTERN, ''),
  );
  return cleanText(
    removeTitleMarkup(text).replace(DOUBLE_ESCAPED_PATTERN, decodeEntities),
  );
};

export const readDescription = (html: string): string =>
  convertHtmlToText(truncateHtml(html));

/** Removes WordPress's "The post <title> appeared first on <site>.", whole or truncated. */
const removeAttribution = (text: string, title: string): string => {
  const index = text.lastIndexOf('The post ');
  if (index === -1) {
    return text;
  }
  const tail = text.slice(index);
  const isAttribution =
    ATTRIBUTION_PATTERN.test(tail) ||
    `The post ${title} appeared first on`.startsWith(tail);
  return isAttribution ? text.slice(0, index) : text;
};

/** Removes a final `[...]`, or makes it an ellipsis where it interrupts a sentence. */
const replaceTruncationMark = (text: string): string => {
  const prose = text.replace(TRUNCATION_MARK_PATTERN, '');
  const isInterrupted =
    prose !== text && prose !== '' && !SENTENCE_END_PATTERN.test(prose);
  return isInterrupted ? `${prose}…` : prose;
};

/** Removes datelines and the tails that publishing software adds to a description. */
export const cleanSummary = (description: string, title: string): string =>
  replaceTruncationMark(
    removeAttribution(description, title)
      .replace(DATELINE_PATTERN, '')
      .replace(READ_MORE_PATTERN, '')
      .trim(),
  );
