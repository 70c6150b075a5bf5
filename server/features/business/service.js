import { randomBytes, randomUUID } from 'node:crypto';
import * as z from 'zod';
import { BUSINESS_DEFAULTS } from '#core/schemas/business.js';
import { phoneIn } from '#core/schemas/fields.js';
import { foldForSearch } from '#core/text.js';
import { issueAt } from '#core/validation.js';
import { invalid, orNotFound, parseOrRefuse } from '../../errors.js';
import { prepareLogo } from '../../images/prepare.js';
import { logoKey } from './paths.js';
import { addBusiness, findBusinessBy, updateBusiness } from './store.js';

/** Readable on the side of a van, and unguessable enough not to list other businesses. */
function slugFor(name) {
  const words = foldForSearch(name).match(/[a-z0-9]+/g) ?? [];
  return [
    ...words.slice(0, 3).map((word) => word.slice(0, 12)),
    randomBytes(4).toString('hex'),
  ].join('-');
}

function withPhoneRead(changes, country) {
  if (!changes.phone) return changes;
  return { ...changes, ...parseOrRefuse(z.object({ phone: phoneIn(country) }), changes) };
}

export function createBusinessService({ db, clock, adapters }) {
  const findBy = (column) => (value) => findBusinessBy(db, column, value);

  /** Stores trusted changes, tells the owner's devices, and gives the business as it now is. */
  async function update(id, changes) {
    await updateBusiness(db, id, changes);
    adapters.bus.publish(`business:${id}`, { type: 'business' });
    return orNotFound(await findBusinessBy(db, 'id', id));
  }

  async function save(ownerUserId, existing, typed) {
    const changes = withPhoneRead(typed, { ...existing, ...typed }.country);
    if (existing) return update(existing.id, changes);
    if (!changes.name) throw invalid([issueAt('name', 'required')]);
    await addBusiness(db, {
      ...BUSINESS_DEFAULTS,
      ...changes,
      id: randomUUID(),
      ownerUserId,
      formSlug: slugFor(changes.name),
      plan: 'free',
      createdAt: clock.now(),
    });
    return findBusinessBy(db, 'ownerUserId', ownerUserId);
  }

  /** A null `upload` removes the logo. Each logo has a new address, so caches may keep it. */
  async function setLogo(business, upload) {
    const logoId = upload && randomUUID();
    if (upload)
      await adapters.files.write(logoKey({ ...business, logoId }), await prepareLogo(upload));
    const updated = await update(business.id, { logoId });
    if (business.logoId) await adapters.files.remove(logoKey(business));
    return updated;
  }

  return {
    save,
    update,
    setLogo,
    byId: findBy('id'),
    bySlug: findBy('formSlug'),
    readLogo: async (logoId) =>
      adapters.files.read(logoKey(orNotFound(await findBusinessBy(db, 'logoId', logoId)))),
  };
}
