import { useTranslation } from 'react-i18next';

import { useConfirm, type MenuAction } from '../../../components';
import {
  useResendInvitationMutation,
  useUpdateUserMutation,
  type UserRead,
} from '../../../services/generatedApi';
import { useAdminAction } from '../useAdminAction';

/** Returns a function that lists the actions that a user's status allows. */
export function useUserActions(): (user: UserRead) => MenuAction[] {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useAdminAction();
  const [updateUser] = useUpdateUserMutation();
  const [resendInvitation] = useResendInvitationMutation();

  return ({ id: userId, name, email, status }) => {
    const resend: MenuAction = {
      label: t('admin.users.resend'),
      icon: 'email-sync-outline',
      onPress: () => runAction(resendInvitation({ userId }), t('admin.users.resent', { email })),
    };
    const reactivate: MenuAction = {
      label: t('admin.users.reactivate'),
      icon: 'account-check-outline',
      onPress: () =>
        runAction(
          updateUser({ userId, userUpdate: { status: 'active' } }),
          t('admin.users.reactivated', { name }),
        ),
    };
    const suspend: MenuAction = {
      label: t('admin.users.suspend'),
      icon: 'account-cancel-outline',
      isDestructive: true,
      onPress: async () => {
        const isConfirmed = await confirm({
          title: t('admin.users.suspendTitle', { name }),
          message: t('admin.users.suspendMessage'),
          confirmLabel: t('admin.users.suspend'),
          isDestructive: true,
        });
        if (isConfirmed) {
          await runAction(
            updateUser({ userId, userUpdate: { status: 'suspended' } }),
            t('admin.users.suspended', { name }),
          );
        }
      },
    };
    return { invited: [resend, suspend], active: [suspend], suspended: [reactivate] }[status];
  };
}
