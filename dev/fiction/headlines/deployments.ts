import type { ReportRow } from '../outlets';

// prettier-ignore
export const DEPLOYMENT_REPORTS: ReportRow[] = [
  [7.3, 'defense-news', 'Air defence battery deployed to Lviv to guard power plants', 'The unit is the second of three promised for this winter.'],
  [19.5, 'usni', 'Carrier strike group arrives in Gulf of Oman', 'The group relieves one that has been at sea for eight months.'],
  [40.5, 'naval-news', 'Frigate deployed to Black Sea to escort grain ships', 'It will work alongside three minehunters.'],
  [76.5, 'twz', 'US deploys bombers to Qatar', 'Flight trackers followed four aircraft and their tankers.'],
  [87, 'twz', 'Fighter jets deployed to Constanta for air policing', 'Six aircraft will stay until the end of April.'],
  [92, 'defense-news', 'Anti-ship missile launchers deployed to Luzon', 'The launchers will remain after the exercise ends.'],
  [103.5, 'defense-news', 'Germany sends 1,200 more troops to Lithuania', 'The battalion brings its own engineers and field hospital.'],
  [105, 'usni', 'Amphibious assault ship deploys to Caribbean Sea', 'About 2,000 marines are aboard.'],
  [123, 'naval-news', 'Italy sends destroyer to Red Sea escort mission'],
  [131, 'naval-news', 'Nuclear submarine arrives in Busan for joint drills'],
  [135, 'defense-news', 'Surveillance drones deployed to air base in Jordan', 'They will patrol the northern border.'],
  [150, 'defense-news', 'Regional force deploys attack helicopters to Chad'],
];
