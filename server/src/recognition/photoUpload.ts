import {PHOTO_FIELD_NAME} from '@bonparat/contract';
import type {FastifyRequest} from 'fastify';
import {HttpError} from '../HttpError';
import {validatePhotoHeader} from './image/decodePhoto';

const MAX_PHOTO_MEGABYTES = 10;
const UPLOAD_LIMITS = {
  fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
  fieldSize: 1024,
  parts: 10,
};

async function findPhotoPart(request: FastifyRequest): Promise<Buffer | null> {
  let photo: Buffer | null = null;
  // Every part is consumed, because an unread part stalls the connection.
  for await (const part of request.files({limits: UPLOAD_LIMITS})) {
    const content = await part.toBuffer();
    if (part.fieldname === PHOTO_FIELD_NAME) {
      photo ??= content;
    }
  }
  return photo;
}

/** Reads the uploaded photo into memory, or throws a 4xx `HttpError`. */
export async function readPhotoUpload(
  request: FastifyRequest,
): Promise<Buffer> {
  const {RequestFileTooLargeError} = request.server.multipartErrors;
  let photo: Buffer | null;
  try {
    photo = request.isMultipart() ? await findPhotoPart(request) : null;
  } catch (error) {
    if (error instanceof RequestFileTooLargeError) {
      throw new HttpError(
        413,
        'photo_too_large',
        `photo must be at most ${MAX_PHOTO_MEGABYTES} MB`,
      );
    }
    throw new HttpError(
      400,
      'invalid_multipart',
      `multipart body is invalid: ${(error as Error).message}`,
    );
  }
  if (!photo?.length) {
    throw new HttpError(
      400,
      'photo_missing',
      `multipart field "${PHOTO_FIELD_NAME}" must contain a file`,
    );
  }
  await validatePhotoHeader(photo);
  return photo;
}
