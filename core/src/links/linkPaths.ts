/** First path segment of each kind of https link that opens the app. */
export const LINK_SEGMENTS = {
  production: 'p',
  venue: 'v',
  user: 'u',
  review: 'r',
} as const;

export function buildLinkPath(
  kind: keyof typeof LINK_SEGMENTS,
  id: string,
): string {
  return `/${LINK_SEGMENTS[kind]}/${id}`;
}

/** Pages that the server renders and the app opens in the system browser. */
export const PAGE_PATHS = {
  privacy: '/privacy',
  communityRules: '/community-rules',
  contact: '/contact',
  deleteAccount: '/delete-account',
} as const;
