import type { ReportRow } from '../outlets';

/** Reports of no incident, which become `breaking` items while under 6 h old. */
// prettier-ignore
export const GENERAL_REPORTS: ReportRow[] = [
  [0.07, 'france24', 'Foreign ministers gather in Geneva for talks on grain exports', 'A draft text would extend the current arrangement by six months.'],
  [0.5, 'dw', 'Coalition talks resume in Austria after a week of deadlock', 'The parties remain apart on the budget.'],
  [1.3, 'cna', 'Japan and Indonesia sign agreement on critical minerals'],
  [2, 'npr', 'Canada names its first ambassador for the Arctic seabed', 'The post was announced in last year’s budget.'],
  [3, 'france24', 'Top court in Ghana orders recount in three constituencies', 'The result could decide control of parliament.'],
  [3.7, 'cna', 'Panama Canal raises daily transits as lake levels recover'],
  [4.8, 'dw', 'Norway sets date for referendum on electricity exports', 'Polls suggest a close result.'],
];
