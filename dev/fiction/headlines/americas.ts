import type { ReportRow } from '../outlets';

// prettier-ignore
export const AMERICAS_REPORTS: ReportRow[] = [
  // Caribbean
  [13.5, 'france24-americas', 'Armed gangs attack police station in Port-au-Prince, killing 4', 'Gunfire closed the road to the airport for several hours.'],
  [50, 'npr', 'Protests break out in Havana after two-day blackout', 'Residents banged pots in at least five districts.'],
  [83, 'france24-americas', 'Rebels bomb oil pipeline in Arauca', 'Pumping has stopped while crews contain the spill.'],
  [114, 'gdelt', 'Teachers march in Caracas to protest against low wages'],
  [146, 'france24-americas', 'Prison riot in Guayaquil leaves 9 dead', 'Soldiers regained control of the wing overnight.'],

  // Outside the theaters
  [6.5, 'france24-americas', 'Wildfire spreads towards Valparaíso, thousands evacuated', 'Firefighters are holding a line along the ridge above the city.'],
  [7.8, 'dw', 'Thousands evacuated as wildfire nears Valparaíso'],
  [16.5, 'npr', 'Ice storm cuts power to 400,000 homes in Tennessee', 'Utilities say some repairs will take until next week.'],
  [31.5, 'france24-americas', 'Miners block highways around La Paz in fuel protest', 'Markets in the city are running short of fresh food.'],
  [52.5, 'france24-americas', 'Earthquake damages churches and roads near Arequipa', 'Nine people were treated for minor injuries.'],
  [73, 'npr', 'Gunmen kill 8 in attack on bar in Culiacán'],
  [96, 'france24-americas', 'Mudslides kill 11 in hills above Rio de Janeiro', 'Sirens sounded in 20 neighbourhoods overnight.'],
  [136, 'gdelt', 'General strike and protests bring Buenos Aires to a halt'],
];
