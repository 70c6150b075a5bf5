// A draft lasts as long as its tab, so that it survives a reload and is not left on a shared device.
import { del, get, set } from 'idb-keyval';

/** A browser may refuse storage; the form then works without a draft. */
function attempt(use) {
  try {
    return use();
  } catch {
    return null;
  }
}

const attemptAsync = async (use) => attempt(use)?.catch(() => null);

export function createDraft(form, slug) {
  const key = `draft:${slug}`;
  const saved = attempt(() => sessionStorage.getItem(key));
  const controls = () => [...form.elements].filter(({ name, type }) => name && type !== 'file');

  return {
    save() {
      const filled = controls().filter(({ type, checked }) => type !== 'checkbox' || checked);
      attempt(() =>
        sessionStorage.setItem(
          key,
          new URLSearchParams(filled.map(({ name, value }) => [name, value])),
        ),
      );
    },
    restore() {
      const answers = new URLSearchParams(saved ?? '');
      for (const control of controls()) {
        const values = answers.getAll(control.name);
        if (control.type === 'checkbox') control.checked ||= values.includes(control.value);
        else if (values[0]) control.value = values[0];
        if (values[0]) control.closest('details')?.setAttribute('open', '');
      }
    },
    savePhotos: (photos) => attemptAsync(() => set(key, photos)),
    loadPhotos: async () => (await attemptAsync(() => (saved ? get(key) : del(key)))) ?? [],
    clear() {
      attempt(() => sessionStorage.removeItem(key));
      attemptAsync(() => del(key));
    },
  };
}
