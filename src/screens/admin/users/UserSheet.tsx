import { useTranslation } from 'react-i18next';

import {
  FormMultiSelectField,
  FormSegmentedField,
  FormSwitchField,
  FormTextField,
} from '../../../components';
import { ROLES, userSchema } from '../../../features/admin/adminSchemas';
import { pickChangedFields } from '../../../features/admin/listRows';
import { useCurrentUser, useRecordOptions } from '../../../hooks';
import { hasAccess } from '../../../navigation';
import {
  useInviteUserMutation,
  useUpdateUserMutation,
  type UserRead,
} from '../../../services/generatedApi';
import { FormSheet } from '../components/FormSheet';
import { useAdminForm } from '../useAdminForm';

export function UserSheet({ user, onClose }: { user?: UserRead; onClose(): void }) {
  const { t } = useTranslation();
  const { language } = useCurrentUser();
  const [inviteUser] = useInviteUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const marketOptions = useRecordOptions('markets', user?.marketIds);
  const { control, status, watch } = useAdminForm({
    schema: userSchema,
    defaultValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      role: user?.role ?? 'field',
      isAdmin: user?.isAdmin ?? false,
      marketIds: user?.marketIds ?? [],
    },
    save: ({ email, ...values }) =>
      user
        ? updateUser({ userId: user.id, userUpdate: pickChangedFields(values, user) })
        : inviteUser({ userInvitation: { ...values, email, language } }),
    successMessage: t(user ? 'admin.users.saved' : 'admin.users.invited'),
    onSaved: onClose,
  });
  const isManager = hasAccess(watch(), 'managers');

  return (
    <FormSheet
      title={t(user ? 'admin.users.edit' : 'admin.users.add')}
      subtitle={user?.email}
      submitLabel={user ? undefined : t('admin.users.sendInvitation')}
      status={status}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t('admin.name')} autoCapitalize="words" />
      {!user && (
        <FormTextField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormSegmentedField
        control={control}
        name="role"
        label={t('admin.users.role')}
        options={ROLES.map(value => ({ value, label: t(`common.roles.${value}`) }))}
      />
      <FormMultiSelectField
        control={control}
        name="marketIds"
        label={t('admin.markets.title')}
        hint={t(isManager ? 'admin.users.managerMarketsHint' : 'admin.users.repMarketsHint')}
        options={marketOptions}
      />
      <FormSwitchField
        control={control}
        name="isAdmin"
        label={t('admin.users.admin')}
        hint={t('admin.users.adminHint')}
      />
    </FormSheet>
  );
}
