import { scrub } from '@/utils/scrub';
import { log } from './log';

// Bugsnag's Expo client runs on phones only.
export function startCrashReports() {}

export const reportCrash = (error) => log.error(scrub(error?.message));
