import { WHATSAPP_CREDENTIALS } from '#core/schemas/whatsapp.js';
import { issueAt } from '#core/validation.js';
import { conflict, invalid, unavailable } from '../../errors.js';
import { keyedHash, seal, unseal } from '../../secrets.js';
import { templateNameFor, trackingTemplate } from './messages.js';
import * as store from './store.js';

const UNKNOWN_OBJECT = 100;

function explainRefusal(error) {
  if (!error.graphCode) throw unavailable('whatsapp_unreachable', error);
  const isUnknownAccount = error.graphCode === UNKNOWN_OBJECT;
  throw invalid([
    isUnknownAccount
      ? issueAt('wabaId', 'whatsappAccount')
      : issueAt('accessToken', 'whatsappToken'),
  ]);
}

/** Meta's many states, as the four that matter to an owner. A flagged template still sends. */
export function templateStatusOf(metaStatus) {
  if (['APPROVED', 'REINSTATED', 'FLAGGED'].includes(metaStatus)) return 'approved';
  return ['PENDING', 'IN_APPEAL'].includes(metaStatus) ? 'pending' : 'rejected';
}

/** A business's link to its own WhatsApp number: its credentials, template and settings. */
export function createConnection({ db, keys, links, log, adapters }) {
  /** The link with its secrets readable. It never leaves this feature. */
  async function open(businessId) {
    const link = await store.findLink(db, businessId);
    // A template for the server's former address would send customers nowhere.
    if (link.templateName && link.templateName !== templateNameFor(links))
      link.templateStatus = 'failed';
    return { ...link, ...(link.sealedSecrets && unseal(keys, link.sealedSecrets)) };
  }

  /** Registers the template unless it exists, and gives its state. The connection works without it. */
  async function syncTemplate(business, credentials) {
    const template = trackingTemplate(business, links);
    const known = { templateName: template.name, templateLanguage: template.language };
    try {
      const listed = await adapters.whatsapp
        .listTemplates(credentials, template.name)
        .catch(() => []);
      const existing = listed.find(
        ({ name, language }) => name === template.name && language === template.language,
      );
      const { status = 'PENDING' } =
        existing ?? (await adapters.whatsapp.addTemplate(credentials, template));
      return { ...known, templateStatus: templateStatusOf(status) };
    } catch (err) {
      log.warn({ err, graphCode: err.graphCode }, 'WhatsApp template not registered');
      return { ...known, templateStatus: 'failed' };
    }
  }

  async function connect(business, typed) {
    const stored = await open(business.id);
    const credentials = Object.fromEntries(
      WHATSAPP_CREDENTIALS.map((name) => [name, typed[name] || stored[name]]),
    );
    const missing = WHATSAPP_CREDENTIALS.filter((name) => !credentials[name]);
    if (missing.length) throw invalid(missing.map((name) => issueAt(name, 'required')));

    const { phoneNumberId, wabaId, ...secrets } = credentials;
    const numbers = await adapters.whatsapp.listNumbers(credentials).catch(explainRefusal);
    const number = numbers.find(({ id }) => id === phoneNumberId);
    if (!number) throw invalid([issueAt('phoneNumberId', 'whatsappNumber')]);
    if (((await store.findNumberOwner(db, phoneNumberId)) ?? business.id) !== business.id)
      throw conflict('number_taken');
    await adapters.whatsapp.subscribe(credentials).catch(explainRefusal);

    return {
      status: 'connected',
      lastError: null,
      phoneNumberId,
      wabaId,
      displayNumber: number.display_phone_number ?? null,
      sealedSecrets: seal(keys, secrets),
      ...(await syncTemplate(business, credentials)),
    };
  }

  const verifyTokenOf = (businessId) =>
    keyedHash(keys, `whatsapp webhook ${businessId}`).slice(0, 32);

  async function describe(business) {
    const {
      status,
      lastError,
      displayNumber,
      phoneNumberId,
      wabaId,
      autoReplyText,
      enabled,
      templateStatus,
    } = await open(business.id);
    return {
      status,
      lastError,
      displayNumber,
      phoneNumberId,
      wabaId,
      autoReplyText,
      templateStatus,
      enabled: Boolean(enabled),
      webhookUrl: links.to(`/webhooks/whatsapp/${business.id}`),
      verifyToken: verifyTokenOf(business.id),
    };
  }

  /** Approval normally comes by webhook; this covers an app that is not subscribed to that field. */
  async function refreshTemplate(business) {
    const link = await open(business.id);
    if (link.status !== 'connected' || link.templateStatus !== 'pending') return;
    const template = await syncTemplate(business, link);
    if (template.templateStatus !== 'failed') await store.updateLiveLink(db, link, template);
  }

  /** Sending any credential connects, or reconnects; the text and the switch alone need no call to Meta. */
  async function save(business, { autoReplyText, enabled, ...typed }) {
    await store.saveLink(db, business.id, {
      ...(Object.values(typed).some(Boolean) && (await connect(business, typed))),
      ...(autoReplyText !== undefined && { autoReplyText }),
      ...(enabled !== undefined && { enabled: Number(enabled) }),
    });
  }

  return {
    open,
    describe,
    refreshTemplate,
    save,
    verifyTokenOf,
    disconnect: (business) => store.saveLink(db, business.id, store.DISCONNECTED),
  };
}
