import { locateText } from '../../domain/headlines/locateText';
import { findTheaterId } from '../../domain/theaters/findTheaterId';
import type { TheaterId } from '../../types/theater.types';
import type { Deployment } from '../../types/deployment.types';
import { groupBy } from '../../utils/collections';
import { convertHtmlToText } from '../feeds/markup';
import { findShips } from './findShips';

interface TrackerSection {
  /** The heading without "In the", such as "Red Sea". */
  areaName: string;
  html: string;
}

// Headings name parts of these seas, as in "Eastern Mediterranean". The label
// points of the first three lie outside the theater that they border.
const TRACKER_SEAS: { keyword: string; name: string; theaterId: TheaterId }[] =
  [
    { keyword: 'Arabian Sea', name: 'Arabian Sea', theaterId: 'persian-gulf' },
    {
      keyword: 'Mediterranean',
      name: 'Mediterranean Sea',
      theaterId: 'levant',
    },
    {
      keyword: 'Philippine Sea',
      name: 'Philippine Sea',
      theaterId: 'taiwan-strait',
    },
    { keyword: 'Caribbean', name: 'Caribbean Sea', theaterId: 'caribbean' },
  ];

const HEADING_PATTERN = /^(?:In|Near|Off) (?:the )?(.{1,80})$/i;
// Matches a subheading, or bold text that is the whole first line of a paragraph.
const MINOR_HEADING_PATTERN =
  /(?:<h[3-6]\b[^<>]*>|<p\b[^<>]*>\s*(?:<span\b[^<>]*>)?<(?:strong|b)\b[^<>]*>)(?:<(?:strong|b|span)\b[^<>]*>)*([^<>]{1,120})(?:<\/(?:strong|b|span)>|\s|&nbsp;)*(?:<\/h[3-6]>|<\/p>|<br\b[^<>]*>)/gi;
// A caption names the ship in a photograph, which can be weeks old.
const FIGURE_PATTERN =
  /<figure\b[^]*?(?:<\/figure>|$)|wp-caption-text[^]*?(?:<\/p>|$)/gi;

/** Editors also set an area heading as a bold paragraph or as a subheading. */
const promoteAreaHeadings = (html: string): string =>
  html.replace(MINOR_HEADING_PATTERN, (match, text: string) =>
    HEADING_PATTERN.test(convertHtmlToText(text)) ? `<h2>${text}</h2>` : match,
  );

const splitSections = (html: string): TrackerSection[] =>
  promoteAreaHeadings(html)
    .split(/<h2\b[^<>]*>/i)
    .slice(1)
    .flatMap(sectionHtml => {
      const [headingHtml, bodyHtml = ''] = sectionHtml.split(/<\/h2>/i);
      const heading = HEADING_PATTERN.exec(convertHtmlToText(headingHtml));
      return heading ? [{ areaName: heading[1], html: bodyHtml }] : [];
    });

const locateArea = (areaName: string) => {
  const sea = TRACKER_SEAS.find(({ keyword }) => areaName.includes(keyword));
  const location = locateText(sea?.name ?? areaName);
  const theaterId = location && (sea?.theaterId ?? findTheaterId(location));
  if (!theaterId) {
    return null;
  }
  const { lat, lon, countryCode } = location;
  return { theaterId, lat, lon, countryCode, locationName: areaName };
};

/**
 * Returns a deployment for each ship that a tracker reports in a theater, or
 * null if `html` has no area heading.
 */
export const parseFleetTracker = (
  html: string,
  report: Pick<Deployment, 'reportedAt' | 'sourceUrl'>,
): Deployment[] | null => {
  const sections = splitSections(html.replace(FIGURE_PATTERN, '</p>'));
  if (sections.length === 0) {
    return null;
  }
  const mentions = sections.flatMap((section): Deployment[] => {
    const area = locateArea(section.areaName);
    if (!area) {
      return [];
    }
    return section.html
      .split(/<\/(?:p|li|h\d)>/i)
      .map(convertHtmlToText)
      .flatMap(findShips)
      .map(({ name, hullNumber, assetType }) => ({
        id: `usni:${hullNumber}`,
        origin: 'fleetTracker',
        assetType,
        operatorCode: 'US',
        unitName: `${name} (${hullNumber})`,
        ...area,
        ...report,
      }));
  });
  return Array.from(
    groupBy(mentions, mention => mention.id).values(),
    ([firstMention]) => firstMention,
  );
};
