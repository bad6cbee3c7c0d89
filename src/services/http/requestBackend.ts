import axios, {type AxiosRequestConfig} from 'axios';
import type {ZodType} from 'zod';

import {BackendError} from '../BackendError';

/** Sends `request` to the backend and validates the body. Rejects only with a `BackendError`. */
export async function requestBackend<Body>(
  baseUrl: string | null,
  request: AxiosRequestConfig,
  bodySchema: ZodType<Body>,
): Promise<Body> {
  if (baseUrl === null) {
    throw new BackendError(
      'notConfigured',
      `baseUrl is null, so ${request.url} cannot be requested`,
    );
  }
  const {status, data} = await axios
    .request({...request, baseURL: baseUrl, validateStatus: null})
    .catch((error: Error) => {
      throw new BackendError(
        'unreachable',
        `${request.url} did not respond: ${error.message}`,
      );
    });
  if (status !== 200) {
    throw new BackendError(
      status === 404 ? 'notFound' : 'badResponse',
      `${request.url} responded with status ${status}`,
    );
  }
  const body = bodySchema.safeParse(data);
  if (!body.success) {
    throw new BackendError(
      'badResponse',
      `${request.url} responded with an invalid body: ${body.error.message}`,
    );
  }
  return body.data;
}
