import type { NewsRecord } from '../../src/types/source.types';
import { buildArticleUrl } from './buildArticleUrl';
import { createRandom, type Random } from './createRandom';
import { subtractHours } from './subtractHours';

interface GenerationOptions {
  count: number;
  now: number;
  seed: number;
}

const PERIOD_HOURS = 6.5 * 24;

// prettier-ignore
const CONFLICT_CITIES = [
  'Kharkiv', 'Odesa', 'Kherson', 'Sumy', 'Dnipro', 'Belgorod', 'Aleppo', 'Homs', 'Rafah', 'Jenin',
  'Kirkuk', 'Mosul', 'Hodeidah', 'Taiz', 'Mogadishu', 'Omdurman', 'Nyala', 'El Obeid', 'Timbuktu',
  'Maiduguri', 'Goma', 'Bukavu', 'Quetta', 'Peshawar', 'Kandahar', 'Mandalay', 'Port-au-Prince',
];

// prettier-ignore
const WORLD_CITIES = [
  'Riga', 'Tallinn', 'Helsinki', 'Warsaw', 'Belgrade', 'Tbilisi', 'Athens', 'Madrid', 'Marseille',
  'Hamburg', 'Beirut', 'Tehran', 'Basra', 'Tunis', 'Dakar', 'Lagos', 'Kinshasa', 'Nairobi', 'Maputo',
  'Durban', 'Karachi', 'Mumbai', 'Dhaka', 'Kathmandu', 'Bangkok', 'Hanoi', 'Manila', 'Jakarta',
  'Taipei', 'Seoul', 'Osaka', 'Brisbane', 'Toronto', 'Chicago', 'Caracas', 'Quito', 'Lima',
];

// prettier-ignore
const INCIDENT_TYPES = [
  { cities: CONFLICT_CITIES, phrases: ['Drone strike hits', 'Shelling damages', 'Missile attack destroys', 'Air strike hits'] },
  { cities: CONFLICT_CITIES, phrases: ['Gunmen attack', 'Car bomb explodes at', 'Rocket attack hits', 'Militants storm'] },
  { cities: WORLD_CITIES, phrases: ['Protesters block', 'Riots spread to', 'Police fire tear gas at protest near', 'Demonstrators occupy'] },
  { cities: WORLD_CITIES, phrases: ['Ransomware attack disrupts', 'Hackers breach', 'Cyberattack shuts down', 'Malware infects'] },
  { cities: WORLD_CITIES, phrases: ['Flash floods swamp', 'Earthquake damages', 'Landslide buries', 'Wildfire threatens'] },
];

// prettier-ignore
const FACILITY_QUALIFIERS = ['main', 'largest', 'northern', 'southern', 'eastern', 'western', 'central', 'municipal', 'regional', 'newly built'];

// prettier-ignore
const FACILITIES = [
  'power plant', 'rail depot', 'hospital', 'water works', 'fuel terminal', 'bus station', 'grain store',
  'university campus', 'courthouse', 'telephone exchange', 'customs office', 'industrial park',
  'wholesale market', 'airport terminal', 'cement factory', 'post office',
];

const CONSEQUENCES: ((count: number) => string)[] = [
  count => `${count} workers sent home`,
  count => `${count} roads closed`,
  count => `${count} buildings without power`,
  count => `services halted for ${count} hours`,
  count => `repairs to take ${count} days`,
  count => `${count} schools shut`,
  count => `injuring ${count}`,
  count => `killing ${count}`,
];

// prettier-ignore
const SUMMARY_SUBJECTS = ['Local officials', 'Emergency services', 'Residents', 'Regional authorities', 'Aid workers'];

const SUMMARY_FINDINGS = [
  'the extent of the damage was still being assessed',
  'the disruption began shortly before dawn',
  'several neighbourhoods remained cut off',
  'it was the second such incident this month',
  'staff had been moved to a temporary site',
];

// prettier-ignore
const DOMAINS = ['wire.example', 'daily.example', 'globe.example', 'herald.example', 'relief.example', 'courier.example'];

const generateRecord = (random: Random, publishedAt: number): NewsRecord => {
  const { pickItem, nextInteger } = random;
  const { cities, phrases } = pickItem(INCIDENT_TYPES);
  const city = pickItem(cities);
  const facility = `${pickItem(FACILITY_QUALIFIERS)} ${pickItem(FACILITIES)}`;
  const consequence = pickItem(CONSEQUENCES)(nextInteger(2, 60));
  const title = `${pickItem(phrases)} ${facility} in ${city}, ${consequence}`;
  return {
    url: buildArticleUrl(pickItem(DOMAINS), title),
    title,
    summary: `${pickItem(SUMMARY_SUBJECTS)} said ${pickItem(SUMMARY_FINDINGS)}.`,
    publishedAt,
  };
};

/** Returns `count` records with distinct titles and URLs, newest first. */
export const generateNewsRecords = ({
  count,
  now,
  seed,
}: GenerationOptions): NewsRecord[] => {
  const random = createRandom(seed);
  const recordsByTitle = new Map<string, NewsRecord>();
  while (recordsByTitle.size < count) {
    const ageHours = ((recordsByTitle.size + 1) / count) * PERIOD_HOURS;
    const record = generateRecord(random, subtractHours(now, ageHours));
    if (!recordsByTitle.has(record.title)) {
      recordsByTitle.set(record.title, record);
    }
  }
  return [...recordsByTitle.values()];
};
