import { insertSoftHyphens } from './hyphenation';

test('a long compound can break between its parts', () => {
  expect(insertSoftHyphens('Gesamtschwerbehindertenvertretung')).toBe(
    'Gesamtschwer\u00adbehinderten\u00advertretung',
  );
});

test('a short compound stays whole', () => {
  expect(insertSoftHyphens('Datenschutz')).toBe('Datenschutz');
});
