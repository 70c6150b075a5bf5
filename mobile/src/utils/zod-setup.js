import { config } from 'zod';

// Zod would compile its checks with eval, which the web build's content policy forbids.
config({ jitless: true });
