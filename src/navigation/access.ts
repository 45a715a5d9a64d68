import type { RecordOf } from '../sync';

/** `managers` are executives and admins. */
export type Access = 'everyone' | 'managers' | 'admins';

export type UserRights = Pick<RecordOf<'users'>, 'role' | 'isAdmin'>;

export function hasAccess(user: UserRights, access: Access): boolean {
  switch (access) {
    case 'everyone':
      return true;
    case 'managers':
      return user.isAdmin || user.role === 'executive';
    case 'admins':
      return user.isAdmin;
  }
}
