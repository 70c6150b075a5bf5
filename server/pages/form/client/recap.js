import { element } from '../../shared/client/element.js';

/** Repeats how and where the business will reach the customer, so that a slip can be seen. */
export function showRecap(form) {
  const { phone, address, unit } = form.elements;
  const days = [...form.querySelectorAll('.days :checked + span')].map((day) => day.textContent);
  const lines = [
    element('bdi', {}, [unit.value.trim(), address.value].filter(Boolean).join(', ')),
    element('bdi', { dir: 'ltr' }, phone.value),
    days.join(' · '),
  ];
  document.getElementById('recap').append(...lines.map((line) => element('li', {}, line)));
}
