import type { objectives as english } from '../en/objectives';

export const objectives: typeof english = {};
