import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard, useToast } from '../../../components';
import {
  accountFormSchema,
  findDuplicateAccount,
  type AccountFormInput,
  type AccountFormValues,
} from '../../../features/accounts/accountSchemas';
import {
  buildCreateAccountWrite,
  buildUpdateAccountWrite,
  getAccountFormInput,
} from '../../../features/accounts/accountWrites';
import type { Account } from '../../../features/accounts/types';
import { useCurrentUser, useEnqueueWrite, useRecords, useRecordsById } from '../../../hooks';
import { hasAccess, useAppNavigation } from '../../../navigation';
import { usePlatform } from '../../../platform';

function useNewAccountInput(): AccountFormInput {
  const user = useCurrentUser();
  const activeMarketIds = useRecords('markets')
    .filter(market => market.active)
    .map(market => market.id);
  return {
    name: '',
    channel: 'off_premise',
    tier: 'B',
    address: '',
    lat: '',
    lng: '',
    marketId: activeMarketIds.length === 1 ? activeMarketIds[0] : '',
    distributorIds: [],
    ownerUserId: hasAccess(user, 'managers') ? null : user.id,
    licenseNumber: '',
  };
}

/** The state and save action of the form for `account`, or for a new account. */
export function useAccountForm(account: Account | undefined) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { random } = usePlatform();
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  const accounts = useRecords('accounts');
  const marketsById = useRecordsById('markets');
  const newAccountInput = useNewAccountInput();
  // Comparing with the account as it was when the form opened leaves other users' edits intact.
  const [initialAccount] = useState(account);
  const [accountId] = useState(() => account?.id ?? random.createUuid());
  const form = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: initialAccount ? getAccountFormInput(initialAccount) : newAccountInput,
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveValues(values: AccountFormValues) {
    const duplicate = findDuplicateAccount(accounts, { id: accountId, ...values });
    const market = marketsById[values.marketId];
    if (duplicate) {
      const message = duplicate.archived
        ? 'accounts.validation.duplicateArchived'
        : 'accounts.validation.duplicate';
      form.setError('name', { message }, { shouldFocus: true });
      return;
    }
    if (!market) {
      form.setError('marketId', { message: 'common.validation.required' });
      return;
    }
    const write = initialAccount
      ? buildUpdateAccountWrite(initialAccount, values)
      : buildCreateAccountWrite(accountId, values, market);
    if (write && !(await enqueueWrite(write))) return;

    disableGuard();
    showToast({ message: t('accounts.form.saved') });
    if (initialAccount) navigation.goBack();
    else navigation.replace('AccountDetail', { accountId });
  }

  return { form, saveAccount: form.handleSubmit(saveValues) };
}
