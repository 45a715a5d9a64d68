import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components';
import { useAdminAction, type PendingRequest } from './useAdminAction';

interface ActivatableRecord {
  id: string;
  name: string;
  active: boolean;
}

/** Returns a function that builds a row's Deactivate or Activate action, with undo. */
export function useActivation(setActive: (id: string, active: boolean) => PendingRequest) {
  const { t } = useTranslation();
  const runAction = useAdminAction();

  return ({ id, name, active }: ActivatableRecord): MenuAction => {
    const activate = () => runAction(setActive(id, true), t('admin.activated', { name }));
    const deactivate = () =>
      runAction(setActive(id, false), t('admin.deactivated', { name }), activate);
    return active
      ? {
          label: t('admin.deactivate'),
          description: t('admin.deactivateHint'),
          icon: 'archive-outline',
          isDestructive: true,
          onPress: deactivate,
        }
      : { label: t('admin.activate'), icon: 'restore', onPress: activate };
  };
}
