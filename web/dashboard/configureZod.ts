import { config } from 'zod';

// The page's security policy forbids `eval`, which zod probes for when it creates a schema.
config({ jitless: true });
