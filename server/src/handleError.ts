import {STATUS_CODES} from 'node:http';
import type {ErrorResponse} from '@bonparat/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {HttpError} from './HttpError';

/** Returns null if `error` is a fault of the server, whose details stay in the log. */
function toHttpError(error: FastifyError): HttpError | null {
  const {validation, statusCode = 500, message} = error;
  if (error instanceof HttpError) {
    return error;
  }
  if (validation) {
    const descriptions = validation.map(issue =>
      [issue.instancePath.slice(1), issue.message].filter(Boolean).join(': '),
    );
    return new HttpError(400, 'invalid_request', descriptions.join('; '));
  }
  if (statusCode >= 400 && statusCode < 500) {
    const reasonPhrase = STATUS_CODES[statusCode] ?? 'Bad Request';
    const code = reasonPhrase.toLowerCase().replaceAll(' ', '_');
    return new HttpError(statusCode, code, message);
  }
  return null;
}

/** Sends every error as `{code, message}`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const httpError = toHttpError(error);
  if (!httpError) {
    // Only the stack is logged, because other properties can hold the request URL.
    request.log.error({stack: error.stack}, 'request failed');
  }
  const {statusCode, code, message} =
    httpError ?? new HttpError(500, 'internal_error', 'Internal server error');
  reply.status(statusCode).send({code, message} satisfies ErrorResponse);
}
