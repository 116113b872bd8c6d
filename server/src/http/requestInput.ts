import { promisify } from 'node:util';
import { MAX_PAYLOAD_BYTES, MAX_UPLOAD_BYTES } from '@carnation/contract';
import type { Endpoint } from '@carnation/contract';
import express from 'express';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, InvalidFieldError, parseInput, requireFound } from '../core/errors';

const parseJsonBody = promisify(express.json({ limit: MAX_PAYLOAD_BYTES }));
const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 } }).single(
    'file',
  ),
);

async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  if (request.is('json') === false && request.get('content-length') !== '0') {
    throw new ApiError('unsupported_media_type', 'Content-Type must be application/json');
  }
  try {
    await parseJsonBody(request, response);
  } catch (error) {
    throw (error as { status?: number }).status === 413
      ? new ApiError('payload_too_large', `body must have at most ${MAX_PAYLOAD_BYTES / 1024} KB`)
      : new InvalidFieldError('body', 'must be a JSON object in UTF-8');
  }
  return request.body ?? {};
}

async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  // Multer would wait forever for a request that was aborted during its authentication.
  if (request.destroyed) {
    throw new InvalidFieldError('file', 'was not sent completely');
  }
  try {
    await parseMultipartBody(request, response);
    return requireFound(request.file).buffer;
  } catch (error) {
    throw error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError(
          'upload_too_large',
          `file must have at most ${MAX_UPLOAD_BYTES / 1024 ** 2} MB`,
        )
      : new InvalidFieldError('file', 'must be the only file of a multipart/form-data body');
  }
}

/** Returns the validated path parameters, query and body of `request` as one object. */
export async function readRequestInput(
  endpoint: Endpoint,
  request: Request,
  response: Response,
): Promise<object> {
  // A malformed id names no resource, so it answers as an unknown id does.
  const params = endpoint.params && requireFound(endpoint.params.safeParse(request.params).data);
  return {
    ...(endpoint.query && parseInput(endpoint.query, request.query)),
    ...(endpoint.body && parseInput(endpoint.body, await readJsonBody(request, response))),
    ...(endpoint.isUpload && { file: await readUploadedFile(request, response) }),
    ...params,
  };
}
