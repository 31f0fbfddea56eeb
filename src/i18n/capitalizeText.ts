/** Spanish weekdays and months are lower case unless they start a label. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
