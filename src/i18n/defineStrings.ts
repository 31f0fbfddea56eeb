/** A key that is missing from either language fails the type check. */
export function defineStrings<Strings>(strings: {
  en: Strings;
  es: NoInfer<Strings>;
}) {
  return strings;
}
