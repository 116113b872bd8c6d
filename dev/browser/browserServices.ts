import { launchParameters } from './launchParameters';
import { createBrowserServices } from './services';

export const browserServices = createBrowserServices(launchParameters.apiUrl);
