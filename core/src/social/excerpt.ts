const MAX_EXCERPT_LINE_COUNT = 6;

/** Returns `text` itself if it fits, or else its first words and an ellipsis. */
export function getExcerpt(text: string, maxLength: number): string {
  const firstLines = text.split('\n', MAX_EXCERPT_LINE_COUNT).join('\n');
  const codePoints = Array.from(firstLines);
  if (codePoints.length <= maxLength) {
    return firstLines === text ? text : `${firstLines.trimEnd()}…`;
  }
  const truncatedText = codePoints.slice(0, maxLength).join('');
  return `${truncatedText.replace(/[,.;:]*\s+\S*$/, '')}…`;
}
