import { buildSeminar } from '../../../test/builders';
import { createI18n } from '../../i18n/i18n';
import { buildCalendarEvent } from './calendar-event';

const { t } = createI18n('en');
const link = 'https://gremio.test/s/BR-1042';

test.each([
  ['2027-03-22T09:00:00+01:00', '2027-03-22T08:00:00.000Z'],
  ['2027-03-30T09:00:00+02:00', '2027-03-30T07:00:00.000Z'],
])('in January, %s starts at %s', (startAt, expected) => {
  const event = buildCalendarEvent(
    { seminar: buildSeminar({ startAt }) },
    link,
    t,
  );

  expect(event.startAt.toISOString()).toBe(expected);
});

test('a three-line address becomes one line with commas', () => {
  const hotelAddress = 'Haus B,\r\n Kanalweg 12 \n\n22297 Hamburg\n';

  const event = buildCalendarEvent(
    { seminar: buildSeminar(), hotelAddress },
    link,
    t,
  );

  expect(event.location).toBe(
    'Hotel am Alsterkanal, Haus B, Kanalweg 12, 22297 Hamburg',
  );
});

test.each([
  ['https://meet.example/1', 'https://meet.example/1'],
  [null, 'Online'],
])(
  'an online seminar with the link %s is located at %s',
  (onlineLink, expected) => {
    const seminar = buildSeminar({ format: 'online' });

    expect(buildCalendarEvent({ seminar, onlineLink }, link, t).location).toBe(
      expected,
    );
  },
);

test('the notes hold the seminar code and its link', () => {
  const event = buildCalendarEvent({ seminar: buildSeminar() }, link, t);

  expect(event.notes).toBe(`Seminar code: BR-1042\n${link}`);
});
