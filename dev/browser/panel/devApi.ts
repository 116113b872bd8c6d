import axios from 'axios';
import { launchParameters } from '../launchParameters';

/** Calls a route under `/dev` on the dev server: GET without a `body`, POST with one. */
export async function callDevApi<Response>(path: string, body?: object): Promise<Response> {
  const response = await axios<Response>(`${launchParameters.apiUrl}/dev${path}`, {
    method: body ? 'POST' : 'GET',
    data: body,
  });
  return response.data;
}
