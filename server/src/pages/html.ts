/** Markup that `html` inserts as it is. Only this module can construct one. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type {Markup};

type TemplateValue =
  Markup | string | number | false | null | undefined | TemplateValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeValue(value: TemplateValue): string {
  if (value instanceof Markup) {
    return value.toString();
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (value === false || value === null || value === undefined) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, match => ENTITIES[match] ?? match);
}

/** Escapes every value that is not `Markup`. Attribute values must be quoted. */
export function html(
  literals: TemplateStringsArray,
  ...values: TemplateValue[]
): Markup {
  return new Markup(String.raw({raw: literals}, ...values.map(serializeValue)));
}

/** A script element decodes no entities, so `<` takes its JSON escape instead. */
export function renderJsonLd(data: object): Markup {
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return new Markup(`<script type="application/ld+json">${json}</script>`);
}
