/** Returns only the fields of `values` that differ from those of `initialValues`. */
export function selectChangedFields({initialValues, values}) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialValues[field]),
    ),
  );
}
