import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time';

// The zones of RFC 822, then common abbreviations. IST, AST and GST are absent,
// since each names several zones.
// prettier-ignore
const ZONE_OFFSET_HOURS = new Map(Object.entries({
  ut: 0, utc: 0, gmt: 0, z: 0, est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7,
  hst: -10, akst: -9, akdt: -8, cot: -5, pet: -5, vet: -4, adt: -3, art: -3, brt: -3,
  wet: 0, west: 1, bst: 1, cet: 1, cest: 2, mez: 1, mesz: 2, eet: 2, eest: 3, msk: 3, trt: 3,
  wat: 1, cat: 2, sast: 2, eat: 3, idt: 3, irst: 3.5, aft: 4.5, pkt: 5, npt: 5.75, mmt: 6.5,
  ict: 7, wib: 7, wita: 8, wit: 9, hkt: 8, myt: 8, pht: 8, sgt: 8, jst: 9, kst: 9,
  awst: 8, acst: 9.5, acdt: 10.5, aest: 10, aedt: 11, nzst: 12, nzdt: 13,
}));

const TIME_PATTERN =
  /^(?:at |- )?(\d\d?):?(\d\d)(?::?(\d\d(?:\.\d+)?))? ?(?:([ap])\.?m\b\.?)? ?(?:etc\/)?([^(]*?)(?: ?\(.*\))?$/;
// Go's default format repeats the zone after the offset, as in `+0000 UTC`.
const OFFSET_PATTERN = /^(?:gmt|utc)? ?([+-])([01]?\d):?([0-5]\d)?(?: \S+)?$/;

const parseZoneOffsetMs = (zone: string): number | null => {
  const offset = OFFSET_PATTERN.exec(zone);
  if (offset) {
    const [, sign, hours, minutes = '0'] = offset;
    const offsetMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
    return sign === '-' ? -offsetMs : offsetMs;
  }
  const offsetHours = ZONE_OFFSET_HOURS.get(zone || 'utc');
  return offsetHours === undefined ? null : offsetHours * HOUR_MS;
};

/** Returns the milliseconds from midnight UTC to a time such as `9:05 pm est`. */
export const parseTimeMs = (text: string): number | null => {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, hourText, minuteText, secondText = '0', meridiem, zone] = match;
  const [hour, minute, second] = [hourText, minuteText, secondText].map(Number);
  const offsetMs = parseZoneOffsetMs(zone);
  if (offsetMs === null || hour > 23 || minute > 59 || second >= 61) {
    return null;
  }
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return (
    hourOfDay * HOUR_MS +
    minute * MINUTE_MS +
    Math.round(second * SECOND_MS) -
    offsetMs
  );
};
