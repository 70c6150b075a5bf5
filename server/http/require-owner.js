import { notFound, signedOut } from '../errors.js';

/** The hook before every owner route. One with `config.beforeSetup` needs no business yet. */
export const requireOwner = ({ services }) =>
  async function (request, reply) {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const owner = token && (await services.auth.ownerOf(token));
    if (!owner) throw signedOut();
    request.session = owner.session;
    request.userId = owner.session.userId;
    request.business = owner.business;
    reply.header('cache-control', 'no-store');
    if (!owner.business && !request.routeOptions.config.beforeSetup) throw notFound('no_business');
  };
