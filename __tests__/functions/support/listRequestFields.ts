function replaceValue(container, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const value = replaceValue(container[key], remainingPath, replacement);
  return Array.isArray(container) ? container.with(Number(key), value) : { ...container, [key]: value };
}

export function getJsonType(value) {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

/**
 * Lists `request` itself and each value nested in it. An array element has the `name` of its array.
 * `buildRequest(replacement)` returns a copy of `request` in which only that value is replaced.
 */
export function listRequestFields(request) {
  function listFields(value, path, name) {
    const field = {
      name,
      value,
      path: ['request', ...path].join('.'),
      type: getJsonType(value),
      buildRequest: (replacement) => replaceValue(request, path, replacement),
    };
    const entries = ['array', 'object'].includes(field.type) ? Object.entries(value) : [];
    const nestedFields = entries.flatMap(([key, nestedValue]) =>
      listFields(nestedValue, [...path, key], field.type === 'array' ? name : key),
    );
    return [field, ...nestedFields];
  }
  return listFields(request, [], '');
}
