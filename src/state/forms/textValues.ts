/** A record's fields as a form's inputs hold them: always text, and empty where there is no value. */
export function textValues<Name extends string>(
  record: Partial<Record<NoInfer<Name>, string | number | null>>,
  names: readonly Name[],
): Record<Name, string> {
  return Object.fromEntries(names.map((name) => [name, String(record[name] ?? "")])) as Record<Name, string>;
}
