import axios from 'axios';
import { i18n } from './i18n';

const GATEWAY_FAILURES = [502, 503, 504];

export const errorCode = (error) => error?.response?.data?.error?.code;

/** True when our server gave no verdict, so that the same request is worth sending again. */
export function isUnreachable(error) {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) return false;
  return !error.response || (GATEWAY_FAILURES.includes(error.response.status) && !errorCode(error));
}

/** A sentence for the owner. The server's own messages arrive translated. */
export function errorMessage(error) {
  if (isUnreachable(error)) return i18n.t('common:unreachable');
  return error?.response?.data?.error?.message ?? i18n.t('common:failed');
}
