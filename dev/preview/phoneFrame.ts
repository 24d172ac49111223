const MAX_PHONE_WIDTH = 500;

export function needsPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the page again in an iframe, so that the app measures a phone-sized window. */
export function renderPhoneFrame(): void {
  const frame = Object.assign(document.createElement('iframe'), {
    src: location.href,
    title: 'Zuckerl',
  });
  frame.style.cssText =
    'width:390px;height:min(844px,100vh - 48px);border:10px solid #111a24;border-radius:36px;box-shadow:0 24px 60px #111a2440';
  document.body.style.cssText =
    'display:grid;place-items:center;background:#dce3ec';
  document.body.replaceChildren(frame);
}
