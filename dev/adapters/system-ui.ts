import './adapters.css';

const BANNER_DURATION_MS = 6000;

interface SystemBanner {
  /** The part of the phone that the banner represents; its accessible name. */
  source: string;
  content: HTMLElement;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

function getBannerStack(): HTMLElement {
  return (
    document.getElementById('system-banners') ??
    document.body.appendChild(createElement('div', { id: 'system-banners' }))
  );
}

/** Draws what the operating system would show on top of the app. */
export function showSystemBanner({ source, content }: SystemBanner): void {
  const banner = createElement(
    'div',
    { className: 'system-banner', role: 'status', ariaLabel: source },
    createElement('small', {}, source),
    content,
    createElement(
      'button',
      { className: 'system-banner-close', ariaLabel: 'Dismiss banner' },
      '×',
    ),
  );
  banner.addEventListener('click', () => banner.remove());
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  getBannerStack().append(banner);
}

export function saveToDownloads(uri: string, fileName: string): void {
  createElement('a', { href: uri, download: fileName }).click();
}
