export const IMAGE_SIZES = ['list', 'full'] as const;

export type ImageSize = (typeof IMAGE_SIZES)[number];

/** A `posterUrl` or `avatarUrl` is this server path followed by the image id. */
export const IMAGE_PATH_PREFIX = '/images/';

export function buildImageUrl(
  serverUrl: string,
  imagePath: string,
  size: ImageSize,
): string {
  return `${serverUrl}${imagePath}?size=${size}`;
}
