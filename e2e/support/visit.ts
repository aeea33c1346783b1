/** Opens a route as a link would, without starting the app anew. It also works offline. */
export function visit(page, route) {
  return page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, route);
}
