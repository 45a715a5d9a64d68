import type { shelf as english } from '../en/shelf';

export const shelf: typeof english = {};
