/** Leaves each request of `page` that matches `urlPattern` without a response. */
export const stallRequests = ({ page }, urlPattern) => page.route(urlPattern, () => {});

/** Fails each request of `page` that matches `urlPattern` with a network error. */
export const abortRequests = ({ page }, urlPattern) => page.route(urlPattern, (route) => route.abort());
