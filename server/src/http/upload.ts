import {
  MAX_UPLOAD_BYTES,
  UPLOAD_TOO_LARGE_MESSAGE,
} from '@bambalina/core/api/upload';
import type {FastifyRequest} from 'fastify';
import {commonErrors, defineError} from './errors';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const uploadErrors = {
  fileTooLarge: defineError(413, 'file_too_large', UPLOAD_TOO_LARGE_MESSAGE),
  fileMissing: defineError(400, 'file_missing', {
    en: 'Attach one file, in the field “file”.',
    es: 'Adjuntá un archivo en el campo “file”.',
  }),
};

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

/** Reads the file of a route that has `upload: true`. */
export async function readUploadedFile(
  request: FastifyRequest,
): Promise<UploadedFile> {
  if (
    Number(request.headers['content-length']) >
    MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
  ) {
    throw uploadErrors.fileTooLarge();
  }
  if (!request.isMultipart()) {
    throw commonErrors.unsupportedMediaType();
  }
  const file = await readFirstFile(request).catch(() => {
    throw commonErrors.malformedRequest();
  });
  if (!file) {
    throw uploadErrors.fileMissing();
  }
  if (file.isTruncated) {
    throw uploadErrors.fileTooLarge();
  }
  return file;
}

async function readFirstFile(request: FastifyRequest) {
  const part = await request.file({
    limits: {fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 10},
    // The library's own error misses a file that is only just over the limit.
    throwFileSizeLimit: false,
  });
  if (!part) {
    return undefined;
  }
  const bytes = await part.toBuffer();
  return {name: part.filename, bytes, isTruncated: part.file.truncated};
}
