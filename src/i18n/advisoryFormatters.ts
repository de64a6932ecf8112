import type { TFunction } from 'i18next';
import type { AdvisoryChange, TravelAdvisory } from '../types/advisory.types';

interface BaseFormatters {
  formatCountry(countryCode: string): string;
  formatUtcDate(time: number, now: number): string;
}

export const createAdvisoryFormatters = (
  t: TFunction,
  { formatCountry, formatUtcDate }: BaseFormatters,
) => {
  /** The issuer's own wording of a level, such as "Do not travel". */
  const formatAdvisoryLevel = ({
    issuerCode,
    level,
  }: Pick<TravelAdvisory, 'issuerCode' | 'level'>): string =>
    t(`hazards.advisories.levels.${issuerCode}.${level}`);

  /** The level, with the name of the area if it applies to one: "Do not travel (Gaza)". */
  const formatAdvisory = (advisory: TravelAdvisory): string => {
    const { areaName } = advisory;
    const advice = formatAdvisoryLevel(advisory);
    return areaName === null
      ? advice
      : t('hazards.advisories.areaAdvice', {
          area: t(`hazards.advisories.areas.${areaName}`, {
            defaultValue: areaName,
          }),
          advice,
        });
  };

  return {
    formatAdvisoryLevel,
    formatAdvisory,
    /** "United States · issued 15 Oct" */
    formatAdvisoryByline: (
      { issuerCode, issuedAt }: TravelAdvisory,
      now: number,
    ): string =>
      t('hazards.advisories.byline', {
        issuer: formatCountry(issuerCode),
        date: formatUtcDate(issuedAt, now),
      }),
    /** "Canada now says: Avoid all travel" */
    formatAdvisoryChange: (change: AdvisoryChange): string =>
      t(`hazards.advisories.changes.${change.issuerCode}`, {
        advice: formatAdvisory(change),
      }),
    /** "Was: Avoid non-essential travel" */
    formatPreviousAdvisory: (change: AdvisoryChange): string =>
      t('hazards.advisories.previous', {
        advice: formatAdvisoryLevel({ ...change, level: change.previousLevel }),
      }),
  };
};
