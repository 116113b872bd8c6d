const searchParameters = new URLSearchParams(window.location.search);
const apiPort = Number(searchParameters.get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT);

export const launchParameters = {
  /** `?app` renders the app alone, without the phone frame and the control panel. */
  isAppOnly: searchParameters.has('app'),
  apiUrl: `http://${window.location.hostname}:${apiPort}`,
  /** `?link=carnation://events` stands in for a link that launches the app. */
  link: searchParameters.get('link'),
};
