import {
  formatDate,
  formatLongDateRange,
  formatShortDateRange,
  formatTime,
} from './date-format';

const week = { startAt: '2027-01-25T13:00:00Z', endAt: '2027-01-29T11:30:00Z' };

test.each([
  ['2027-03-22T08:00:00Z', '09:00'],
  ['2027-03-30T07:00:00Z', '09:00'],
])('formats %s in Berlin time as %s', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test('uses the Berlin calendar day shortly before midnight UTC', () => {
  expect(formatDate('2027-01-24T23:30:00Z', 'en')).toBe('25 Jan');
});

test('adds the year to a date in another year', () => {
  expect(formatDate('2028-02-01T10:00:00Z', 'de')).toBe('1. Feb. 2028');
});

test.each([
  [week, '25–29 Jan'],
  [{ ...week, endAt: '2027-01-25T16:00:00Z' }, '25 Jan'],
  [{ ...week, endAt: '2027-02-02T16:00:00Z' }, '25 Jan – 2 Feb'],
  [
    { startAt: '2027-12-30T09:00:00Z', endAt: '2028-01-02T09:00:00Z' },
    '30 Dec 2027 – 2 Jan 2028',
  ],
])('formats the short range %j as %s', (range, expected) => {
  expect(formatShortDateRange(range, 'en')).toBe(expected);
});

test.each([
  ['en', 'Mon 25 – Fri 29 Jan 2027'],
  ['de', 'Mo. 25. – Fr. 29. Jan. 2027'],
] as const)('formats a long range in %s as %s', (language, expected) => {
  expect(formatLongDateRange(week, language)).toBe(expected);
});
