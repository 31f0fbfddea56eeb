export function FollowsScreen() {
  return null;
}
