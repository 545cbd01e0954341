const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d.-]+|\[[a-f\d:]+\])(:\d+)?(\/[^\s?#]*?)??(?:\/api)?\/*$/i;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Returns a typed server address as a base URL, or null unless it is HTTPS or on loopback. */
export function normalizeServerUrl(text) {
  const [, protocol = 'https', host, port = '', path = ''] =
    SERVER_URL_PATTERN.exec(text.trim()) ?? [];
  const origin = `${protocol}://${host}${port}`.toLowerCase();
  return host &&
    (origin.startsWith('https:') || LOOPBACK_HOSTS.includes(host.toLowerCase()))
    ? origin + path
    : null;
}
