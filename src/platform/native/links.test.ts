import { Linking, Platform } from 'react-native';

import { createDeepLinks, nativeExternalLinks } from './links';

beforeEach(() => {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
});

test("opens the platform's maps app at the encoded address", async () => {
  await nativeExternalLinks.navigateToAddress('Domstraße 1 & 3, Köln');

  const prefix = Platform.select({
    ios: 'https://maps.apple.com/?daddr=',
    android: 'geo:0,0?q=',
  });
  expect(Linking.openURL).toHaveBeenCalledWith(
    `${prefix}Domstra%C3%9Fe%201%20%26%203%2C%20K%C3%B6ln`,
  );
});

test.each([
  ['+49 (0)40 / 123-45', 'tel:+494012345'],
  ['0049 (0) 40 12345', 'tel:00494012345'],
  ['(0)40 12345', 'tel:04012345'],
  ['(040) 123 45', 'tel:04012345'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await nativeExternalLinks.dialPhoneNumber(phoneNumber);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test.each(['https://hotel.test', 'mailto:info@hotel.test'])(
  'opens %s',
  async url => {
    expect(await nativeExternalLinks.openUrl(url)).toBe(true);
  },
);

test.each(['intent://scan', 'file:///documents', ''])(
  'refuses the URL "%s"',
  async url => {
    expect(await nativeExternalLinks.openUrl(url)).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test('returns false when no app handles the URL', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValue(new Error('No Activity found'));

  expect(await nativeExternalLinks.dialPhoneNumber('040 12345')).toBe(false);
});

test('delivers a link that arrived before the subscription', () => {
  const deepLinks = createDeepLinks();
  const [, emitLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  const listener = jest.fn();

  emitLink({ url: 'gremio://seminars/BR-1042' });
  deepLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([['gremio://seminars/BR-1042']]);
});
