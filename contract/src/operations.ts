import type { EndpointResponse, ParsedInput } from './core/endpoint';
import type { Endpoints } from './endpoints';

/** The validated input that the server's handler of the endpoint `Name` receives. */
export type Input<Name extends keyof Endpoints> = ParsedInput<Endpoints[Name]>;

/** The response of the endpoint `Name`. */
export type Output<Name extends keyof Endpoints> = EndpointResponse<Endpoints[Name]>;
