import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  ListRow,
  ProgressBar,
  RowGroup,
  SectionTitle,
} from '../../../components';
import { useTeamHeadline } from '../../../features/dashboards/useTeamHeadline';
import { useDraft, useRecords } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';

const STEPS = [
  { name: 'markets', icon: 'map-outline', route: 'AdminMarkets' },
  { name: 'accounts', icon: 'store-outline', route: 'Accounts' },
  { name: 'products', icon: 'bottle-wine-outline', route: 'AdminProducts' },
  { name: 'sales', icon: 'file-upload-outline', route: 'Imports' },
  { name: 'team', icon: 'account-multiple-outline', route: 'AdminUsers' },
] as const;

function useCompletedSteps(): Record<(typeof STEPS)[number]['name'], boolean> {
  const hasAccounts = useRecords('accounts').length > 0;
  const report = useTeamHeadline(useIsFocused()).data;
  return {
    markets: useRecords('markets').length > 0,
    accounts: hasAccounts,
    products: useRecords('products').length > 0,
    // Sales are not replicated. Until the report loads, an org with accounts is not prompted.
    sales: report ? report.period.salesThroughDate !== null : hasAccounts,
    team: useRecords('users').length > 1,
  };
}

/** The admin's checklist. It goes away when it is complete or the admin hides it. */
export function SetupPrompts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draft: isHidden, setDraft: setIsHidden } = useDraft<boolean>('home/isSetupHidden');
  const isCompleted = useCompletedSteps();
  const nextStep = STEPS.find(step => !isCompleted[step.name]);
  if (!nextStep || isHidden) return null;

  const doneCount = STEPS.filter(step => isCompleted[step.name]).length;
  return (
    <>
      <SectionTitle
        title={t('home.setup.title')}
        caption={t('home.visits.progress', { done: doneCount, total: STEPS.length })}
      />
      <ProgressBar progress={doneCount / STEPS.length} accessibilityLabel={t('home.setup.title')} />
      <RowGroup>
        {STEPS.map(step => (
          <ListRow
            key={step.name}
            leading={
              isCompleted[step.name] ? (
                <IconTile icon="check" tone="success" />
              ) : (
                <IconTile icon={step.icon} tone="neutral" isFilled={step === nextStep} />
              )
            }
            overline={step === nextStep ? t('common.actions.next') : undefined}
            title={t(`home.setup.${step.name}.title`)}
            subtitle={
              isCompleted[step.name]
                ? t('common.actions.done')
                : t(`home.setup.${step.name}.message`)
            }
            isSelected={step === nextStep}
            onPress={() => navigation.navigate(step.route)}
          />
        ))}
      </RowGroup>
      {isCompleted.accounts && (
        <Button
          variant="text"
          label={t('home.setup.hide')}
          onPress={() => setIsHidden(true)}
          className="-my-2"
        />
      )}
    </>
  );
}
