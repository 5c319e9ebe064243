import { buildSeminar } from '../../../test/builders';
import { createI18n } from '../../i18n/i18n';
import { buildShareText } from './share-text';

const link = 'https://gremio.test/s/BR-1042';

test('a start at 08:00 UTC in winter is shared as 09:00 German time', () => {
  const seminar = buildSeminar({
    startAt: '2027-01-25T08:00:00Z',
    endAt: '2027-01-29T11:30:00Z',
  });

  const text = buildShareText(seminar, link, 'en', createI18n('en').t);

  expect(text.split('\n')).toEqual([
    'Labour law basics (BR-1042)',
    'Mon 25 – Fri 29 Jan 2027',
    'Starts 09:00, ends 12:30 (German time)',
    'Hamburg, Hotel am Alsterkanal',
    link,
  ]);
});

test('an online seminar in summer is shared in German with summer time', () => {
  const seminar = buildSeminar({
    format: 'online',
    city: null,
    hotelName: null,
    startAt: '2027-06-01T07:00:00Z',
    endAt: '2027-06-01T14:00:00Z',
  });

  const text = buildShareText(seminar, link, 'de', createI18n('de').t);

  expect(text).toMatch(/Beginn 09:00, Ende 16:00 .*\nOnline\n/);
});
