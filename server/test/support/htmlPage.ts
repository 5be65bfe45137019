/** Loads a server-rendered page whose form can be submitted as a browser submits it. */
export async function loadPage(url: string, init: RequestInit = {}) {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const html = await response.text();
  const findText = (pattern: string) =>
    new RegExp(pattern).exec(html)?.[1]?.replaceAll('&amp;', '&');

  async function pressButton(label: string, fields: Record<string, string> = {}) {
    const action =
      findText(`formaction="([^"]+)">${label}<`) ??
      findText(` action="([^"]+)".*<button>${label}<`);
    if (!action) throw new Error(`page has no button "${label}"`);
    const email = findText('type="hidden" name="email" value="([^"]+)"') ?? '';
    const body = new URLSearchParams({ email, ...fields });
    return loadPage(new URL(action, url).href, { ...init, method: 'POST', body });
  }

  return {
    url,
    html,
    status: response.status,
    headers: response.headers,
    location: response.headers.get('location'),
    heading: findText('<h1>([^<]+)'),
    alert: findText('role="alert">.*?</svg>([^<]+)'),
    pressButton,
  };
}
