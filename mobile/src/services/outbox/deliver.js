import { requestFor } from './writes';

// An expired sign-in, a timeout and a rate limit say nothing about the write itself.
const WORTH_REPEATING = [401, 408, 429];

// A Wi-Fi sign-in page answers 200 too, so only an answer of the right shape counts.
function jobsIn({ status, data }, write) {
  if (write.kind === 'delete') return status === 204 || data?.id === write.jobId ? [] : undefined;
  if (write.kind === 'reorder') return data?.jobs;
  return data?.id === write.jobId ? [data] : undefined;
}

/** Sends a write once. Resolves to `{jobs}` if taken, `{error}` if refused, and `{}` with no verdict. */
export async function deliver(request, write) {
  try {
    return { jobs: jobsIn(await request(requestFor(write)), write) };
  } catch ({ response }) {
    const error = response?.data?.error;
    if (!error?.code || response.status >= 500) return {};
    if (WORTH_REPEATING.includes(response.status)) return {};
    return write.kind === 'delete' && response.status === 404 ? { jobs: [] } : { error };
  }
}
