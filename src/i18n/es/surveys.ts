import type { surveys as english } from '../en/surveys';

export const surveys: typeof english = {};
