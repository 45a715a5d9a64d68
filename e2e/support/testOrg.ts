import { connectApi, type Credentials } from './api';
import { runPythonModule } from './server';

interface NamedRecord {
  id: string;
  name: string;
}

type TestUser = NamedRecord & Credentials;

interface OrgDescription {
  orgId: string;
  /** The field and inside reps are assigned the first market only. */
  markets: (NamedRecord & { lat: number; lng: number })[];
  distributor: NamedRecord;
  supplier: NamedRecord;
  users: Record<'field' | 'inside' | 'executive' | 'admin', TestUser>;
}

async function runOrgGenerator(...args: string[]): Promise<OrgDescription> {
  const output = await runPythonModule('caskline_dev.create_test_org', ...args);
  const { password, ...org } = JSON.parse(output);
  Object.values<TestUser>(org.users).forEach(user => Object.assign(user, { password }));
  return org;
}

/** Creates an org that has only its admin. */
export async function createEmptyOrg() {
  const { orgId, users } = await runOrgGenerator('--empty');
  return { orgId, admin: users.admin };
}

export async function createTestOrg() {
  const org = await runOrgGenerator();
  const adminApi = await connectApi(org.users.admin);
  const [market] = org.markets;
  return {
    ...org,
    adminApi,
    /** Creates an account of the field rep at the first market's center, unless overridden. */
    createAccount: (fields: object = {}) =>
      adminApi.post('/accounts', {
        name: 'Riverside Wine & Spirits',
        address: '410 Locust St, Des Moines, IA 50309',
        channel: 'off_premise',
        tier: 'A',
        lat: market.lat,
        lng: market.lng,
        marketId: market.id,
        ownerUserId: org.users.field.id,
        ...fields,
      }),
  };
}

export type TestOrg = Awaited<ReturnType<typeof createTestOrg>>;
