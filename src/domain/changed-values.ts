/** Returns the entries of `values` that differ from `savedValues`, compared by identity. */
export function getChangedValues<Values extends object>(
  savedValues: Values,
  values: Values,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const key in values) {
    if (values[key] !== savedValues[key]) {
      changedValues[key] = values[key];
    }
  }
  return changedValues;
}
