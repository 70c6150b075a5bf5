import { JOB_LIMITS } from '#core/job-limits.js';
import { characterCount } from '#core/text.js';
import { fill, pageData } from '../../shared/client/page-data.js';
import { enhanceAddress } from './address.js';
import { createDraft } from './draft.js';
import { findErrors, setError, showErrors } from './errors.js';
import { enhancePhone } from './phone.js';
import { enhancePhotos } from './photos.js';
import { showRecap } from './recap.js';
import { send } from './send.js';

/** `crypto.randomUUID` is missing on plain HTTP, as on a local network. */
const newId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16),
  );

function enhance(form, page) {
  const { texts } = page;
  const [button, counter, thanks] = ['send', 'request-count', 'thanks'].map((id) =>
    document.getElementById(id),
  );
  const progress = form.querySelector('progress');
  const label = button.textContent;
  const draft = createDraft(form, page.slug);
  const address = enhanceAddress(form, page);
  const phone = enhancePhone(form, page);
  const photos = enhancePhotos(form, page, (chosen) => {
    draft.savePhotos(chosen);
    noteChange();
  });
  let isSending = false;

  function showCount() {
    const count = characterCount(form.elements.request.value);
    counter.textContent = `${count}/${JOB_LIMITS.request}`;
    counter.classList.toggle('over', count > JOB_LIMITS.request);
  }

  /** An id stands for one set of answers: a retry repeats it, and an edit is never taken for a retry. */
  function noteChange() {
    form.elements.id.value = newId();
    showCount();
    draft.save();
  }

  function showProgress(percent) {
    progress.hidden = percent === null;
    progress.value = percent;
    button.textContent = percent === null ? label : fill(texts.sending, { percent });
  }

  function showThanks() {
    draft.clear();
    showRecap(form);
    form.remove();
    thanks.hidden = false;
    scrollTo(0, 0);
    thanks.querySelector('h2').focus();
  }

  async function submit() {
    const chosen = await photos.ready();
    const body = new FormData(form);
    const errors = { ...phone.errors(), ...findErrors(body, texts) };
    if (Object.keys(errors).length) {
      showErrors(form, { ...errors, form: texts.invalid });
      return errors.placeId && address.search();
    }

    for (const { blob, name } of chosen) body.append('photos', blob, name);
    showErrors(form, {});
    showProgress(0);
    const { status, error } = await send(form.action, body, showProgress);
    showProgress(null);
    if (status === 201) return showThanks();
    showErrors(form, {
      ...error?.fields,
      form: error?.message ?? (navigator.onLine ? texts.sendFailed : texts.offline),
    });
    if (error?.fields?.placeId) address.searchAfresh();
  }

  function onEdit({ target }) {
    if (target.type === 'file') return;
    setError(target.name);
    setError('form');
    noteChange();
  }

  form.addEventListener('input', onEdit);
  form.addEventListener('address-picked', onEdit);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    if (isSending) return;
    isSending = true;
    submit().finally(() => (isSending = false));
  });
  addEventListener('offline', () => setError('form', texts.offline));
  addEventListener('online', () => setError('form'));

  draft.restore();
  photos.restore(draft.loadPhotos());
  showCount();
  address.search();
}

if (document.forms[0]) enhance(document.forms[0], pageData());
