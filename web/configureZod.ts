import { config } from 'zod';

// The content security policy forbids `eval`, which zod probes for when it creates a schema.
config({ jitless: true });
