/** Only what the user changed is sent, so that an edit does not undo someone else's. */
export function changedFields<Values extends object>(
  before: Values,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([key, value]) => value !== Reflect.get(before, key),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
