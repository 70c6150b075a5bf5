import { secret } from './secret';

export const { read: readToken, write: writeToken, remove: deleteToken } = secret('session-token');
