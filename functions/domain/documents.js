// Firestore stores a time as a timestamp in a field named `<event>At`. Code on both sides uses
// epoch milliseconds in `<event>AtMs`, which compare with operators and survive JSON.

/** Converts a Firestore document's data to a plain object with its `id`. */
export function decodeDocument(id, data) {
  const entries = Object.entries(data).map(([name, value]) =>
    name.endsWith("At") ? [`${name}Ms`, value && value.toMillis()] : [name, value],
  );
  return { ...Object.fromEntries(entries), id };
}

/** Converts fields to their stored form, the inverse of `decodeDocument`. */
export function encodeFields({ id, ...fields }) {
  const entries = Object.entries(fields).map(([name, value]) =>
    name.endsWith("AtMs")
      ? [name.replace(/Ms$/, ""), value === null ? null : new Date(value)]
      : [name, value],
  );
  return Object.fromEntries(entries);
}
