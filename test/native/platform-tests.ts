import { Platform } from 'react-native';

function describeOn(platform: 'ios' | 'android') {
  // Not describe.skip, which would report the other project's tests as skipped.
  return (name: string, defineTests: () => void) => {
    if (Platform.OS === platform) {
      describe(name, defineTests);
    }
  };
}

export const describeOnIos = describeOn('ios');
export const describeOnAndroid = describeOn('android');
