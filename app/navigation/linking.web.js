/**
 * Gives each screen an entry in the browser's history, so that Back works. All have one address: no link may open a
 * screen, and other paths belong to the API.
 */
export const LINKING = {
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};
