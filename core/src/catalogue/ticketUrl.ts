// React Native's URL class does not validate, so this is a pattern: https, a
// dotted host name with no user name or password, then an optional port and path.
const TICKET_URL_PATTERN =
  /^https:\/\/[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+(:\d{1,5})?([/?#]\S*)?$/iu;

export function isValidTicketUrl(url: string): boolean {
  return TICKET_URL_PATTERN.test(url);
}
