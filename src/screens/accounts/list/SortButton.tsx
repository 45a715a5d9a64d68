import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChoiceRow, Sheet, useToast } from '../../../components';
import { sortChanged } from '../../../features/accounts/accountListSlice';
import { ACCOUNT_SORTS, type AccountSort } from '../../../features/accounts/searchAccounts';
import { useAppDispatch, type PositionState } from '../../../hooks';

interface SortButtonProps {
  sort: AccountSort;
  positionState: PositionState;
}

export function SortButton({ sort, positionState }: SortButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const { position, isDenied, requestPosition } = positionState;
  const appliedSort = sort === 'distance' && !position ? 'name' : sort;
  const label = t(`accounts.sort.${appliedSort}`);

  async function selectSort(nextSort: AccountSort) {
    setIsOpen(false);
    dispatch(sortChanged(nextSort));
    if (nextSort === 'distance' && !position && !(await requestPosition())) {
      showToast({ tone: 'warning', message: t('map.noPosition') });
    }
  }

  return (
    <>
      <Button
        variant="text"
        icon="sort"
        label={label}
        accessibilityLabel={t('accounts.sort.current', { sort: label })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('accounts.sort.title')}>
        <View className="-my-2">
          {ACCOUNT_SORTS.map(option => {
            const isDisabled = option === 'distance' && isDenied;
            return (
              <ChoiceRow
                key={option}
                kind="radio"
                label={t(`accounts.sort.${option}`)}
                description={isDisabled ? t('accounts.sort.needsLocation') : undefined}
                isChecked={option === appliedSort}
                isDisabled={isDisabled}
                onPress={() => selectSort(option)}
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
