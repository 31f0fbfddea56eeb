export function FriendsWhoSaw(_props: {productionId: string}) {
  return null;
}
