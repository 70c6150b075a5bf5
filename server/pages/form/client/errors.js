import { JOB_LIMITS } from '#core/job-limits.js';
import { characterCount, tidyLine, tidyParagraphs } from '#core/text.js';
import { fill } from '../../shared/client/page-data.js';

const REQUIRED = ['name', 'phone', 'request'];
const TIDY = {
  name: tidyLine,
  unit: tidyLine,
  accessNotes: tidyParagraphs,
  request: tidyParagraphs,
};

/** The address is sent as `placeId`, but typed in its own box. */
const controlName = (field) => (field === 'placeId' ? 'address' : field);

/** What can be told without the server, which checks it all again. */
export function findErrors(answers, texts) {
  const errors = {};
  for (const name of REQUIRED) if (!answers.get(name).trim()) errors[name] = texts.required;
  for (const [name, tidy] of Object.entries(TIDY)) {
    const limit = JOB_LIMITS[name];
    if (characterCount(tidy(answers.get(name))) > limit)
      errors[name] = fill(texts.tooLong, { limit });
  }
  if (!answers.get('placeId')) errors.placeId = texts.pickAddress;
  if (!answers.has('preferredDays')) errors.preferredDays = texts.pickDay;
  return errors;
}

/** Sets or, with no message, clears the error beside a field. `form` is the one above the button. */
export function setError(field, message = '') {
  const name = controlName(field);
  const place = document.getElementById(`${name}-error`);
  if (place) place.textContent = message;
  document.getElementById(name)?.setAttribute('aria-invalid', Boolean(message));
}

/** Shows these errors alone, and moves to the first. */
export function showErrors(form, errors) {
  for (const { id } of form.querySelectorAll('.error')) setError(id.replace('-error', ''));
  for (const [field, message] of Object.entries(errors)) setError(field, message);

  const names = Object.keys(errors).map(controlName);
  const controls = [...form.elements].filter(({ name }) => names.includes(name));
  for (const control of controls) control.closest('details')?.setAttribute('open', '');
  controls[0]?.focus();
}
