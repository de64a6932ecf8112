import type { EventCategory, WorldEvent } from '../../../types/event.types';
import { appendToGroup } from '../../../utils/collections';
import { getParsedTitle } from './reportProfile';

/** Keeps the cost of a report constant, however many are alike. */
const MAX_CANDIDATES_PER_GROUP = 100;

const listCountryCodes = ({
  countryCode,
  title,
}: WorldEvent): (string | null)[] => {
  const countryCodes = [countryCode];
  getParsedTitle(title).mentions.forEach(({ location }) => {
    if (!countryCodes.includes(location.countryCode)) {
      countryCodes.push(location.countryCode);
    }
  });
  return countryCodes;
};

/** Indexes news reports, which must be added oldest first. */
export const createReportIndex = () => {
  const locatedByCountry = new Map<string | null, WorldEvent[]>();
  const locatedByCategory = new Map<EventCategory, WorldEvent[]>();
  const unlocatedByCategory = new Map<EventCategory, WorldEvent[]>();

  const addReport = (report: WorldEvent): void => {
    if (report.countryCode === null) {
      appendToGroup(unlocatedByCategory, report.category, report);
    } else {
      appendToGroup(locatedByCountry, report.countryCode, report);
      appendToGroup(locatedByCategory, report.category, report);
    }
  };

  /** Returns the newest reports of the countries that `event` names, and of its category where either has no country. */
  const listCandidates = (event: WorldEvent): WorldEvent[] => {
    const { countryCode, category } = event;
    // `breaking` is no topic, so it relates no located report to an unlocated one.
    const isTopic = category !== 'breaking';
    const groups =
      countryCode === null
        ? [isTopic ? locatedByCategory.get(category) : undefined]
        : listCountryCodes(event).map(code => locatedByCountry.get(code));
    if (isTopic || countryCode === null) {
      groups.push(unlocatedByCategory.get(category));
    }
    return groups.reduce<WorldEvent[]>(
      (candidates, group) =>
        group
          ? candidates.concat(group.slice(-MAX_CANDIDATES_PER_GROUP))
          : candidates,
      [],
    );
  };

  return { addReport, listCandidates };
};
