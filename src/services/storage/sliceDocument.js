const PAGE_LENGTH = 25;
/** The fields whose properties change independently of each other. */
const DICTIONARY_FIELDS = ['drafts'];

/** Splits `elements` into pages, and reuses each of `storedPages` whose elements are identical. */
function splitIntoPages(elements, storedPages = []) {
  const pagesByFirstElement = new Map(
    storedPages.map(page => [page.value[0], page]),
  );
  function findStoredPage(start, length) {
    const page = pagesByFirstElement.get(elements[start]);
    const isMatch =
      page?.value.length === length &&
      page.value.every((element, index) => element === elements[start + index]);
    return isMatch ? page : null;
  }

  const pages = [];
  for (let start = 0, end; start < elements.length; start = end) {
    // A page ends where a full stored page starts, so that a removal does not shift later pages.
    const maxEnd = Math.min(start + PAGE_LENGTH, elements.length);
    end = start + 1;
    while (end < maxEnd && !findStoredPage(end, PAGE_LENGTH)) {
      end += 1;
    }
    pages.push(
      findStoredPage(start, end - start) ?? {value: elements.slice(start, end)},
    );
  }
  return pages;
}

/**
 * Returns the document of a slice's `state`, with the parts of `storedDocument` that did not change.
 * Its sections are `field` for a value, `field[]` for an array's pages and `field/key` for a property.
 */
export function encodeSlice(state, storedDocument) {
  const document = {};
  function addValue(name, value) {
    const [part] = storedDocument[name] ?? [];
    if (value !== undefined) {
      document[name] = [
        part?.value === value ? part : {value, isVolatile: true},
      ];
    }
  }
  for (const [field, value] of Object.entries(state)) {
    if (Array.isArray(value)) {
      const name = `${field}[]`;
      document[name] = splitIntoPages(value, storedDocument[name]);
    } else if (DICTIONARY_FIELDS.includes(field)) {
      addValue(field, {});
      Object.keys(value).forEach(key =>
        addValue(`${field}/${key}`, value[key]),
      );
    } else {
      addValue(field, value);
    }
  }
  return document;
}

export function decodeSlice(document) {
  const state = {};
  for (const [name, parts] of Object.entries(document)) {
    const [field] = name.split(/[[/]/);
    if (name === field) {
      state[field] = parts[0].value;
    } else if (name === `${field}[]`) {
      state[field] = parts.flatMap(part => part.value);
    } else {
      const key = name.slice(field.length + 1);
      state[field] = {...state[field], [key]: parts[0].value};
    }
  }
  return state;
}
