import { normalizeIP } from '@fastify/rate-limit';

/** Who a limit counts: an IPv4 address, or the /64 within which an IPv6 client can pick any. */
export const clientOf = (request) => normalizeIP(request.ip ?? '');
