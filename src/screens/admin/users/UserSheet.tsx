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
import { AddRecordButton } from '../components/AddRecordButton';
import { FormSheet } from '../components/FormSheet';
import { NameField } from '../components/NameField';
import type { RecordSheetProps } from '../components/RecordSheetProps';
import { useAdminForm, USER_EDIT } from '../useAdminForm';

export function UserSheet({ record: user, onClose }: RecordSheetProps<UserRead>) {
  const { t } = useTranslation();
  const { language } = useCurrentUser();
  const [inviteUser] = useInviteUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const marketOptions = useRecordOptions('markets', user?.marketIds);
  const { control, status, setFocus, setValue, watch } = useAdminForm({
    schema: userSchema,
    defaultValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      role: user?.role ?? 'field',
      isAdmin: user?.isAdmin ?? false,
      marketIds: user?.marketIds ?? (marketOptions.length === 1 ? [marketOptions[0].value] : []),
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
      <NameField
        control={control}
        returnKeyType={user ? 'done' : 'next'}
        onSubmitEditing={() => (user ? status.submit() : setFocus('email'))}
      />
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
      {marketOptions.length === 0 && (
        <AddRecordButton kind="markets" onAdded={id => setValue('marketIds', [id], USER_EDIT)} />
      )}
      <FormSwitchField
        control={control}
        name="isAdmin"
        label={t('admin.users.admin')}
        hint={t('admin.users.adminHint')}
      />
    </FormSheet>
  );
}
