/** The fictional publisher that stands in for each news source. */
export const OUTLET_DOMAINS = {
  dw: 'wire.example',
  france24: 'daily.example',
  cna: 'globe.example',
  npr: 'radio.example',
  'un-news': 'relief.example',
  'kyiv-independent': 'courier.example',
  'al-monitor': 'observer.example',
  'france24-middle-east': 'mideast.example',
  'france24-asia-pacific': 'pacific.example',
  'france24-americas': 'americas.example',
  africanews: 'continent.example',
  dabanga: 'nile.example',
  dvb: 'delta.example',
  yonhap: 'peninsula.example',
  usni: 'fleet.example',
  'defense-news': 'defence.example',
  twz: 'airpower.example',
  'naval-news': 'marine.example',
  bleepingcomputer: 'infosec.example',
  'the-record': 'threats.example',
  gdelt: 'herald.example',
};

/**
 * The tables in headlines/ hold invented reports. None describes a real event.
 * Those older than 7 days reach only the first simulated visit, and feed the trend.
 */
export type ReportRow = [
  ageHours: number,
  sourceId: keyof typeof OUTLET_DOMAINS,
  title: string,
  summary?: string,
];
