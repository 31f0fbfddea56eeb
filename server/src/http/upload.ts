import {
  MAX_UPLOAD_BYTES,
  UPLOAD_TOO_LARGE_MESSAGE,
} from '@bambalina/core/api/upload';
import type {FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {commonErrors, defineError} from './errors';
import {createInputError} from './validation';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_OPTIONS_BYTES = 1024 * 1024;

export const uploadErrors = {
  fileTooLarge: defineError(413, 'file_too_large', UPLOAD_TOO_LARGE_MESSAGE),
  fileMissing: defineError(400, 'file_missing', {
    en: 'Attach one file, in the field “file”.',
    es: 'Adjuntá un archivo en el campo “file”.',
  }),
};

interface UploadedFile {
  name: string;
  bytes: Buffer;
  /** The field `options`, parsed from JSON and not yet validated. */
  options: unknown;
}

/** Reads the file of a route that has `upload: true`. */
export async function readUploadedFile(
  request: FastifyRequest,
): Promise<UploadedFile> {
  if (
    Number(request.headers['content-length']) >
    MAX_UPLOAD_BYTES + MAX_OPTIONS_BYTES + MULTIPART_OVERHEAD_BYTES
  ) {
    throw uploadErrors.fileTooLarge();
  }
  if (!request.isMultipart()) {
    throw commonErrors.unsupportedMediaType();
  }
  const file = await readParts(request).catch(() => {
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

export function parseUploadOptions<Schema extends z.ZodType>(
  {options}: UploadedFile,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(options);
  if (!result.success) {
    throw createInputError(schema, options);
  }
  return result.data;
}

async function readParts(request: FastifyRequest) {
  const partOptions = {
    limits: {
      fileSize: MAX_UPLOAD_BYTES,
      fieldSize: MAX_OPTIONS_BYTES,
      files: 1,
      parts: 10,
    },
    // The library's own error misses a file that is only just over the limit.
    throwFileSizeLimit: false,
  };
  let file;
  let options: unknown = {};
  for await (const part of request.parts(partOptions)) {
    if (part.type === 'file') {
      const bytes = await part.toBuffer();
      file = {name: part.filename, bytes, isTruncated: part.file.truncated};
    } else if (part.fieldname === 'options') {
      // The library has already parsed a part that is labelled as JSON.
      options =
        typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
    }
  }
  return file && {...file, options};
}
