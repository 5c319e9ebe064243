import { extractSeminarCode } from './seminar-code';

const BASE_URL = 'https://gremio.test';

test.each([
  'BR-1042',
  ' br - 10 42\n',
  'BR–1042',
  'BR\u22121042',
  'br1042',
  'ＢＲ－１０４２',
  'https://gremio.test/s/BR-1042',
  'HTTPS://GREMIO.TEST/S/BR-1042',
  'https://gremio.test/s/br%E2%80%931042/?utm_source=flyer#top',
  'gremio://seminars/BR-1042',
])('%j names BR-1042', text => {
  expect(extractSeminarCode(text, BASE_URL)).toBe('BR-1042');
});

test.each([
  '',
  'B-1042',
  'ABCDE-1042',
  'BR-10',
  'BR-104200',
  'See BR-1042',
  'https://other.test/s/BR-1042',
  'https://gremio.test.other.test/s/BR-1042',
  'https://other.test/?next=https://gremio.test/s/BR-1042',
  'https://gremio.test/s/BR-1042/more',
  'https://gremio.test/s/%E0%A4',
  'gremio://profile/BR-1042',
])('%j names no seminar', text => {
  expect(extractSeminarCode(text, BASE_URL)).toBeNull();
});
