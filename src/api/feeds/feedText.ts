import { collapseWhitespace } from '../../utils/text';
import { MAX_SUMMARY_HTML_LENGTH } from '../limits';
import { convertHtmlToText, decodeEntities, decodeXml } from './markup';

const CDATA_MARKER_PATTERN = /<!\[CDATA\[|\]\]>/g;
const FORMATTING_TAG_PATTERN =
  /<\/?(?:a|b|i|u|p|em|strong|span|sub|sup|cite)(?:\s[^<>]*)?>/gi;
const LINE_BREAK_PATTERN = /<br ?\/?>/gi;
// Publishers escape punctuation twice by mistake, as in `&amp;#8217;`. An angle
// bracket that is escaped twice belongs to a headline about markup.
const DOUBLE_ESCAPED_PATTERN = /&(?![lg]t;)#?\w{2,8};/g;

// A dateline names the reporter's city, which must not become the event's location.
const DATELINE_PATTERN =
  /^[^()]{0,60}\((?:Yonhap|Reuters|AP|AFP)\) ?[-–—]{1,2} ?/;
const READ_MORE_PATTERN =
  /(?:Continue [Rr]eading|Read [Mm]ore|Follow DW[\w ]{0,30}|DW has (?:more|the latest))[ .…»→]*$/;
const TRUNCATION_MARK_PATTERN = / ?\[(?:\.\.\.|…)\]$/;
const SENTENCE_END_PATTERN = /[.!?…]["'”’]?$/;
const ATTRIBUTION_PATTERN = / (?:appeared first|first appeared) on /;

/** Reads a title that is not declared as HTML: `<img>` in it is part of the text. */
export const readPlainTitle = (xml: string): string =>
  collapseWhitespace(
    decodeEntities(xml.replace(CDATA_MARKER_PATTERN, ''))
      .replace(LINE_BREAK_PATTERN, ' ')
      .replace(FORMATTING_TAG_PATTERN, '')
      .replace(DOUBLE_ESCAPED_PATTERN, decodeEntities),
  );

const truncateHtml = (html: string): string =>
  html.length > MAX_SUMMARY_HTML_LENGTH
    ? html.slice(0, MAX_SUMMARY_HTML_LENGTH).replace(/<[^<>]*$/, '')
    : html;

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

/** Returns the publisher's prose, or an empty string if it only repeats `title`. */
export const readSummary = (xml: string, title: string): string => {
  const text = convertHtmlToText(truncateHtml(decodeXml(xml)));
  const summary = replaceTruncationMark(
    removeAttribution(text, title)
      .replace(DATELINE_PATTERN, '')
      .replace(READ_MORE_PATTERN, '')
      .trim(),
  );
  return summary === title ? '' : summary;
};
