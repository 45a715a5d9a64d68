import { useTranslation } from 'react-i18next';

import { useOpenSection } from '../../navigation';

/** Returns the action of an empty list of calls or follow-ups. */
export function useFindAccountAction() {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  return {
    label: t('calls.list.findAccount'),
    variant: 'secondary',
    onPress: () => openSection('Accounts'),
  } as const;
}
