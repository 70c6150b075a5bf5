import * as writes from '@/services/jobs/job-writes';

/** Every way to change a job. Each shows at once, and waits in the outbox for the server. */
export const useJobWrites = () => writes;
