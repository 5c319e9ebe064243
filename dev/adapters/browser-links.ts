import { buildPhoneUrl, isOpenableUrl } from '../../src/platform/external-urls';
import type { DeepLinks, ExternalLinks } from '../../src/platform/links';
import { createElement, showSystemBanner } from './system-ui';

const LINK_EVENT_NAME = 'preview:link';

// A banner rather than window.open, so that tests never load a foreign site.
function showLink(source: string, href: string, text: string): boolean {
  const link = createElement(
    'a',
    { href, target: '_blank', rel: 'noreferrer' },
    text,
  );
  showSystemBanner({ source, content: link });
  return true;
}

export const browserExternalLinks: ExternalLinks = {
  openUrl: async url => isOpenableUrl(url) && showLink('Browser', url, url),
  dialPhoneNumber: async phoneNumber =>
    showLink('Phone', buildPhoneUrl(phoneNumber), phoneNumber),
  navigateToAddress: async address =>
    showLink('Maps', `geo:0,0?q=${encodeURIComponent(address)}`, address),
};

export const browserDeepLinks: DeepLinks = {
  getInitialUrl: async () =>
    new URLSearchParams(window.location.search).get('link'),
  subscribe(listener) {
    const handleEvent = (event: Event): void =>
      listener((event as CustomEvent<string>).detail);
    window.addEventListener(LINK_EVENT_NAME, handleEvent);
    return () => window.removeEventListener(LINK_EVENT_NAME, handleEvent);
  },
};
