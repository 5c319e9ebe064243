import { createI18n } from '../../i18n/i18n';
import { formatDateRange, resolveDateRange, setDateBound } from './date-range';

// Already 30 November in Berlin.
beforeEach(() => jest.setSystemTime(new Date('2026-11-29T23:30:00Z')));
test('a preset runs from the Berlin date and ends within a shorter month', () => {
  expect(resolveDateRange({ monthCount: 3 })).toEqual({
    from: '2026-11-30',
    to: '2027-02-28',
  });
});

test("replacing one bound keeps the preset's other bound", () => {
  expect(setDateBound({ monthCount: 3 }, 'from', '2027-01-01')).toEqual({
    from: '2027-01-01',
    to: '2027-02-28',
  });
});

test('a start after the end opens the end', () => {
  expect(setDateBound({ monthCount: 3 }, 'from', '2027-03-01')).toEqual({
    from: '2027-03-01',
    to: null,
  });
});

test.each([
  [{ monthCount: 3 }, '3 months'],
  [{ from: '2026-12-01', to: '2026-12-18' }, '1–18 Dec'],
  [{ from: '2026-12-01', to: null }, 'From 1 Dec'],
  [{ from: null, to: '2027-03-31' }, 'Until 31 Mar 2027'],
])('%j is labelled %s', (range, expectedLabel) => {
  expect(formatDateRange(range, 'en', createI18n('en').t)).toBe(expectedLabel);
});
