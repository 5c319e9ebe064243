import { Appearance } from 'react-native';

import { nativeAppearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes the appearance %s as %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeAppearance.setColorScheme(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
