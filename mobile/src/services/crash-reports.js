import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';
import { scrub } from '@/utils/scrub';
import { log } from './log';

const apiKey = Constants.expoConfig.extra.bugsnag?.apiKey;

function scrubEvent(event) {
  for (const error of event.errors) error.errorMessage = scrub(error.errorMessage);
  // Bugsnag adds the thrown value as metadata when it is not an Error.
  for (const section of Object.keys(event.toJSON().metaData)) event.clearMetadata(section);
  event.breadcrumbs = [];
}

/** Does nothing without a key. Console and network breadcrumbs stay off: they would hold links. */
export function startCrashReports() {
  if (!apiKey) return;
  Bugsnag.start({ apiKey, enabledBreadcrumbTypes: [], onError: scrubEvent });
}

export function reportCrash(error) {
  log.error(scrub(error?.message));
  if (apiKey) Bugsnag.notify(error);
}
