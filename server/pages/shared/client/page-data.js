/** What the server passed to the page as `data`. */
export const pageData = () => JSON.parse(document.getElementById('page-data').textContent);

/** Puts values into a catalogue text's `{{placeholders}}`. */
export const fill = (text, values) => text.replace(/{{(\w+)}}/g, (match, name) => values[name]);
