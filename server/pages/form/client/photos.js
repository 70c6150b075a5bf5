import { MAX_PHOTO_BYTES, MAX_PHOTO_MB, MAX_PHOTOS } from '#core/job-limits.js';
import { element } from '../../shared/client/element.js';
import { fill } from '../../shared/client/page-data.js';
import { setError } from './errors.js';
import { shrink } from './shrink.js';

/** Keeps the chosen photos, each `{name, blob, isShrunk}`, and shows them as thumbnails. */
export function enhancePhotos(form, { texts }, onChange) {
  const input = form.elements.photos;
  const photos = [];
  let adding = Promise.resolve();

  function show(photo) {
    const { name, blob, isShrunk } = photo;
    const url = URL.createObjectURL(blob);
    const remove = element('button', { type: 'button' }, '×');
    remove.setAttribute('aria-label', fill(texts.removePhoto, { name }));
    const picture = isShrunk ? element('img', { src: url, alt: name }) : element('bdi', {}, name);
    const thumbnail = element('span', { className: 'thumbnail' }, picture, remove);

    remove.addEventListener('click', () => {
      photos.splice(photos.indexOf(photo), 1);
      thumbnail.remove();
      URL.revokeObjectURL(url);
      setError('photos');
      input.focus();
      onChange(photos);
    });
    photos.push(photo);
    document.getElementById('thumbnails').append(thumbnail);
  }

  async function add(files) {
    const problems = [];
    for (const file of files) {
      const { name } = file;
      if (file.size > MAX_PHOTO_BYTES)
        problems.push(fill(texts.photoTooLarge, { name, limit: MAX_PHOTO_MB }));
      else if (photos.length >= MAX_PHOTOS)
        problems.push(fill(texts.photoOneTooMany, { name, limit: MAX_PHOTOS }));
      else {
        // What this browser cannot read, such as HEIC, is left for the server to judge.
        const small = await shrink(file).catch(() => null);
        show({ name, blob: small ?? file, isShrunk: Boolean(small) });
      }
    }
    setError('photos', problems.join('\n'));
    onChange(photos);
  }

  function takeChosen() {
    const files = [...input.files];
    input.value = '';
    if (files.length) adding = adding.then(() => add(files));
  }

  input.addEventListener('change', takeChosen);

  return {
    restore(loading) {
      adding = loading.then((saved) => saved.forEach(show));
      // Some may have been chosen before this script arrived.
      takeChosen();
    },
    /** The photos, once any that are still being prepared are ready. */
    ready: () => adding.then(() => photos),
  };
}
