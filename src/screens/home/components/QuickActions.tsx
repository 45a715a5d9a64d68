import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Fab } from '../../../components';
import { useAppNavigation, useOpenSection } from '../../../navigation';
import type { PlainDate } from '../../../utils/plainDates';
import { AddStopsSheet } from '../../plan/AddStopsSheet';

export function QuickActions({ today }: { today: PlainDate }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSection = useOpenSection();
  const [openSheet, setOpenSheet] = useState<'actions' | 'addStops' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Fab
        accessibilityLabel={t('home.quickActions.title')}
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={t('home.quickActions.title')}
        actions={[
          {
            label: t('home.quickActions.addStops'),
            icon: 'calendar-plus',
            onPress: () => setOpenSheet('addStops'),
          },
          {
            label: t('home.quickActions.findAccount'),
            icon: 'store-search-outline',
            onPress: () => openSection('Accounts'),
          },
          {
            label: t('accounts.newAccount'),
            icon: 'store-plus-outline',
            onPress: () => navigation.navigate('AccountForm'),
          },
        ]}
      />
      {openSheet === 'addStops' && <AddStopsSheet date={today} onClose={closeSheet} />}
    </>
  );
}
