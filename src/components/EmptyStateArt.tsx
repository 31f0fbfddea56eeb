export type EmptyStateArtName = 'ticket' | 'seat' | 'mask';

export function EmptyStateArt(_props: {name: EmptyStateArtName}) {
  return null;
}
