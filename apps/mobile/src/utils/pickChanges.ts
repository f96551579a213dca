/**
 * Returns the entries of `values` that differ from `original`. An edit form sends only these, so
 * that it does not undo what another user changed while it was open.
 */
export function pickChanges<TValues extends object>(
  original: NoInfer<TValues>,
  values: TValues,
): Partial<TValues> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== original[name as keyof TValues],
  );
  return Object.fromEntries(changedEntries) as Partial<TValues>;
}
