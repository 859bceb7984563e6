/** No link opens a screen of the app. */
export const LINKING = undefined;
