import { Linking, Platform } from 'react-native';

import { buildPhoneUrl, isOpenableUrl } from '../external-urls';
import type { DeepLinks, ExternalLinks } from '../links';
import { createBufferedEmitter } from '../subscription';

// Without canOpenURL, which needs each scheme declared in the native projects.
function tryOpenUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

export const nativeExternalLinks: ExternalLinks = {
  openUrl: async url => isOpenableUrl(url) && tryOpenUrl(url),
  dialPhoneNumber: phoneNumber => tryOpenUrl(buildPhoneUrl(phoneNumber)),
  navigateToAddress(address) {
    const prefix =
      Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
    return tryOpenUrl(prefix + encodeURIComponent(address));
  },
};

export function createDeepLinks(): DeepLinks {
  // A link can arrive before navigation is ready, as after a background launch.
  const links = createBufferedEmitter<string>();
  Linking.addEventListener('url', ({ url }) => links.emit(url));

  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribe: links.subscribe,
  };
}
