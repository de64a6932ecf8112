import { parseDate } from '../../../../src/api/parsing/parseDate';

describe('parseDate', () => {
  it.each([
    'Fri, 08 Jan 2027 14:30:00 GMT',
    'Fri, 08 Jan 2027 14:30:00 Z',
    'Fri, 08 Jan 2027 09:30:00 -0500',
    'Fri, 08 Jan 2027 09:30:00 EST',
    'Fri, 08 Jan 2027 15:30:00 CET',
    'Fri, 08 Jan 2027 20:00:00 +05:30',
    'Fri, 08 Jan 2027 16:30:00 GMT+2',
    'Sat, 09 Jan 2027 01:30:00 +1100',
    'Fri, 08 Jan 27 14:30:00 +0000',
    'Fri,08 Jan 2027 14:30:00 UT',
    '8 Jan 2027 14:30 UTC',
    'Friday, 8 January 2027 14:30:00 GMT',
    'Friday, 08-Jan-27 14:30:00 GMT',
    '\n  FRI,  8 JAN 2027 14:30:00 gmt\n',
    'ven., 08 janv. 2027 15:30:00 +0100',
    'Fri Jan 08 2027 14:30:00 GMT+0000 (Coordinated Universal Time)',
    'Friday, January 8, 2027 - 14:30',
    'Jan 8, 2027 9:30 AM EST',
    'January 8th, 2027 at 2:30pm',
    '2027-01-08T14:30:00Z',
    '2027-01-08T14:30:00.000000Z',
    '2027-01-08T23:30:00+09:00',
    '2027-01-08T14:30Z',
    '2027-01-08T14:30:00',
    '2027-01-08 15:30:00 +0100',
    '20270108T143000Z',
  ])('reads %j', text => {
    expect(parseDate(text)).toBe(Date.UTC(2027, 0, 8, 14, 30));
  });

  it.each([
    ['2027-01-08', '2027-01-08T00:00:00.000Z'],
    ['Jan 8, 2027 12:05 AM', '2027-01-08T00:05:00.000Z'],
    ['Jan 8, 2027 12:05 PM', '2027-01-08T12:05:00.000Z'],
    ['2027-01-08T11:00:54.169155', '2027-01-08T11:00:54.169Z'],
    ['29 Feb 2028 00:00 GMT', '2028-02-29T00:00:00.000Z'],
    ['mar, 06 abr 2027 10:00:00 +0200', '2027-04-06T08:00:00.000Z'],
    ['Mo, 01 Mär 2027 10:00:00 +0100', '2027-03-01T09:00:00.000Z'],
    ['08 Jan 99 00:00 GMT', '1999-01-08T00:00:00.000Z'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseDate(text)).toBe(new Date(expected).getTime());
  });

  it.each([
    '',
    'last Tuesday',
    '20261345T250000Z',
    '2027-02-30T10:00:00Z',
    '2027-01-08T24:30:00Z',
    '2027-01-08T10:61:00Z',
    'Fri, 08 Xyz 2027 14:30:00 GMT',
    'Fri, 08 Jan 2027 14:30:00 constructor',
  ])('returns null for the invalid date %j', text => {
    expect(parseDate(text)).toBeNull();
  });

  it.each(['01/02/2027 10:00', 'Fri, 08 Jan 2027 14:30:00 IST'])(
    'returns null for the ambiguous date %j',
    text => {
      expect(parseDate(text)).toBeNull();
    },
  );
});
