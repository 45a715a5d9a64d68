import { connectApi } from './api';
import { DEMO_USERS } from './screenshots';

/** Returns the id of the demo field rep's first account that matches `search`. */
export async function findDemoAccountId(search: string): Promise<string> {
  const api = await connectApi(DEMO_USERS.field);
  const [account] = await api.list(`/accounts?search=${encodeURIComponent(search)}`);
  return account.id;
}
