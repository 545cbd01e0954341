/** Lets the next `method` request to `urlPattern` reach the server, and fails it in the `page`. */
export function dropNextResponse(page, method, urlPattern) {
  let isDropped = false;
  return page.route(urlPattern, async route => {
    if (isDropped || route.request().method() !== method) {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
}
