import { CLOSE, createConnections } from './connections.js';
import { createOwners } from './owners.js';
import { createViewers } from './viewers.js';

/** The two kinds of socket. `stream` is the network connection under one. */
export function createLiveService(context) {
  const connections = createConnections();

  const accept = (serve) => (socket, stream, who) => {
    const connection = connections.adopt(socket, stream);
    serve(connection, who).catch((err) => {
      context.log.error({ err }, 'A socket could not be opened');
      connection.close(CLOSE.tryLater);
    });
  };

  return {
    acceptOwner: accept(createOwners(context)),
    acceptViewer: accept(createViewers(context)),
    dropAllSoon: connections.dropAllSoon,
    close: connections.close,
  };
}
