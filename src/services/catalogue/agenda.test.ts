import { parseAgenda } from './agenda';

test.each([
  ['Day 1: Sources of law', { day: 1, text: 'Sources of law' }],
  ['tag 12 – Kündigung', { day: 12, text: 'Kündigung' }],
  ['Tag 2', { day: 2, text: '' }],
  ['09:00 Welcome', { time: '09:00', text: 'Welcome' }],
  ['9:00 - 10:30 Uhr: Begrüßung', { time: '9:00–10:30', text: 'Begrüßung' }],
  ['Day 1-2: Case studies', { text: 'Day 1-2: Case studies' }],
  ['Tagesordnung: § 29', { text: 'Tagesordnung: § 29' }],
])('parses the line %s', (line, expected) => {
  expect(parseAgenda(line)).toEqual([expected]);
});

test('ignores blank lines and Windows line ends', () => {
  expect(parseAgenda(' Day 1: A\r\n\r\nDay 2: B\r\n')).toEqual([
    { day: 1, text: 'A' },
    { day: 2, text: 'B' },
  ]);
});
