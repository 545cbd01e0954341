import {DEV_API_PREFIX} from '../devApi.js';

/** Calls a route of dev/app/devRoutes.js: GET, or POST when `body` is given. */
export async function requestDevApi(path, body) {
  const response = await fetch(
    DEV_API_PREFIX + path,
    body && {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`${response.url} returned status ${response.status}`);
  }
  return response.json();
}
