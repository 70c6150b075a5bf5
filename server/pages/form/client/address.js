import Combobox from '@github/combobox-nav';
import { element } from '../../shared/client/element.js';
import { fill } from '../../shared/client/page-data.js';

const PAUSE_MS = 150;
const TIMEOUT_MS = 10_000;

/** Turns the address box into a combobox whose pick fills a hidden `placeId`. */
export function enhanceAddress(form, { slug, texts }) {
  const input = form.elements.address;
  const [list, status, again] = ['suggestions', 'search-status', 'search-again'].map((id) =>
    document.getElementById(id),
  );
  const combobox = new Combobox(input, list, { tabInsertsSuggestions: false });
  // The list replaces the radio buttons that serve a page with no script.
  for (const radio of form.querySelectorAll('[name=placeId]')) radio.parentElement.remove();
  const placeId = form.appendChild(element('input', { type: 'hidden', name: 'placeId' }));
  let places = [];
  let timer;
  let latest;

  function show(found, message = '') {
    places = found;
    combobox.stop();
    list.replaceChildren(...found.map(optionFor));
    list.hidden = !found.length;
    if (found.length) combobox.start();
    status.textContent = message;
    status.classList.toggle('unseen', found.length > 0);
    again.hidden = message !== texts.searchFailed;
    input.classList.toggle('picked', Boolean(placeId.value));
  }

  function optionFor({ text, approximate }, index) {
    const note = approximate ? element('span', { className: 'hint' }, texts.approximate) : '';
    const option = element('li', { id: `suggestion-${index}` }, element('bdi', {}, text), note);
    option.setAttribute('role', 'option');
    return option;
  }

  function cancel() {
    clearTimeout(timer);
    latest = null;
  }

  async function search() {
    cancel();
    if (placeId.value || input.value.trim().length < 2) return show([]);
    const mine = (latest = new AbortController());
    setTimeout(() => mine.abort(), TIMEOUT_MS);
    if (!places.length) show([], texts.searching);
    const query = new URLSearchParams({ q: input.value.slice(0, 200), form: slug });
    const found = await fetch(`/places/suggest?${query}`, { signal: mine.signal })
      .then((response) => (response.ok ? response.json() : null))
      .catch(() => null);
    // A slow answer to earlier typing must not replace a newer one.
    if (mine !== latest) return;
    if (!found) return show([], texts.searchFailed);
    show(found, found.length ? fill(texts.found, { number: found.length }) : texts.noMatch);
  }

  input.addEventListener('input', () => {
    cancel();
    placeId.value = '';
    input.classList.remove('picked');
    timer = setTimeout(search, PAUSE_MS);
  });
  // Room for the list above a phone's keyboard.
  input.addEventListener('focus', () => input.scrollIntoView({ block: 'start' }));
  input.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') show([]);
    if (event.key === 'ArrowDown' && !places.length) search();
  });
  again.addEventListener('click', search);
  list.addEventListener('combobox-commit', ({ target }) => {
    const place = places[[...list.children].indexOf(target)];
    cancel();
    input.value = place.text;
    placeId.value = place.placeId;
    show([], place.approximate ? texts.approximate : '');
    input.dispatchEvent(new Event('address-picked', { bubbles: true }));
  });

  return {
    search,
    /** For a pick that the server no longer knows. */
    searchAfresh() {
      placeId.value = '';
      search();
    },
  };
}
