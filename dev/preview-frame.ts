const MAX_PHONE_WIDTH = 500;

/**
 * An iframe has a viewport of its own, so Modal and Dimensions see a phone's
 * size too. A narrower container in the same document would not limit them.
 */
function renderPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Gremio';
  frame.src = window.location.href;
  document.body.replaceChildren(frame);
}

if (window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH) {
  renderPhoneFrame();
} else {
  await import('./main');
}

export {};
