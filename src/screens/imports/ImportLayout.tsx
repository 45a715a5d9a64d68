import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero, IconButton, ProgressBar, Screen } from '../../components';
import { isUnstarted } from '../../features/imports/importJobs';
import { useAppNavigation } from '../../navigation';
import type { ImportJobRead } from '../../services/generatedApi';
import { useDiscardImport } from './useDiscardImport';

const STEPS = ['columns', 'values', 'preview'] as const;
export type WizardStep = (typeof STEPS)[number];

interface ImportLayoutProps {
  job: ImportJobRead;
  step?: WizardStep;
  footer?: ReactNode;
  children: ReactNode;
}

/** The header and action bar around every state of one import. */
export function ImportLayout({ job, step, footer, children }: ImportLayoutProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const discardImport = useDiscardImport();
  const stepNumber = step ? STEPS.indexOf(step) + 1 : 0;
  const stepLabel =
    step &&
    t('imports.steps.label', {
      stepNumber,
      stepCount: STEPS.length,
      name: t(`imports.steps.${step}`),
    });
  const rowCountLabel = job.profile && t('imports.counts.rows', { count: job.profile.rowCount });

  return (
    <Screen
      title={t(`imports.kinds.${job.kind}.action`)}
      footer={footer}
      actions={
        isUnstarted(job.status) && (
          <IconButton
            variant="header"
            icon="trash-can-outline"
            accessibilityLabel={t('imports.discard.action')}
            onPress={async () => (await discardImport(job)) && navigation.popTo('Imports')}
          />
        )
      }
      hero={
        <Hero
          title={job.fileName}
          subtitle={[stepLabel, rowCountLabel].filter(Boolean).join(' · ')}
        >
          {stepLabel && (
            <ProgressBar
              tone="header"
              progress={stepNumber / STEPS.length}
              accessibilityLabel={stepLabel}
            />
          )}
        </Hero>
      }
    >
      {children}
    </Screen>
  );
}
