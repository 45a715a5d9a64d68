import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectRecord, type RecordOf, type SyncRootState } from '../../sync';

export interface Identity {
  user: RecordOf<'users'>;
  org: RecordOf<'orgs'>;
}

type IdentityRootState = SyncRootState & { identity: Identity | null };

/** The user and org as of sign-in. The replica's versions take precedence once they exist. */
export const identitySlice = createSlice({
  name: 'identity',
  initialState: null as Identity | null,
  reducers: {
    identityLoaded: (_state, { payload }: PayloadAction<Identity>) => payload,
  },
});

function selectIdentity({ identity }: IdentityRootState): Identity {
  if (identity === null) {
    throw new Error('The store has no identity');
  }
  return identity;
}

export function selectCurrentUser(state: IdentityRootState): Identity['user'] {
  const { user } = selectIdentity(state);
  return selectRecord(state, 'users', user.id) ?? user;
}

export function selectOrg(state: IdentityRootState): Identity['org'] {
  const { org } = selectIdentity(state);
  return selectRecord(state, 'orgs', org.id) ?? org;
}
