import type {Credit} from '@bambalina/core/catalogue/production';

// A quoted or plain term, then the delimiter that ends it.
const TERM_PATTERN = / *(?:"((?:[^"]|"")*)" *|([^:,;\n]*))([:,;\n]|$)/g;

/** Parses `Director: A; Cast: B, "C, Jr."`. Undefined if a name or role stands alone. */
export function parseCreditsCell(text: string): Credit[] | undefined {
  const groups: {role: string; names: string[]}[] = [];
  let names: string[] | undefined;
  for (const [, quoted, plain = '', delimiter] of text.matchAll(TERM_PATTERN)) {
    const term = quoted?.replaceAll('""', '"') ?? plain.trim();
    if (delimiter === ':') {
      names = [];
      groups.push({role: term, names});
    } else if (term !== '') {
      if (!names) {
        return undefined;
      }
      names.push(term);
    }
    if (delimiter === ';') {
      names = undefined;
    }
  }
  return groups.length > 0 && groups.every(group => group.names.length > 0)
    ? groups.flatMap(group =>
        group.names.map(name => ({role: group.role, name})),
      )
    : undefined;
}

function quoteTerm(term: string): string {
  return /[:,;\r\n]|^"/.test(term) ? `"${term.replaceAll('"', '""')}"` : term;
}

export function formatCreditsCell(credits: Credit[]): string {
  return credits
    .map(({role, name}, index) => {
      if (role === credits[index - 1]?.role) {
        return `, ${quoteTerm(name)}`;
      }
      return `${index > 0 ? '; ' : ''}${quoteTerm(role)}: ${quoteTerm(name)}`;
    })
    .join('');
}
