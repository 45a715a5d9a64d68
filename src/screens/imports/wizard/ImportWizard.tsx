import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, useToast } from '../../../components';
import { listMissingDefaults, listUnmappedGroups } from '../../../features/imports/importSettings';
import { useAndroidBack, useDraft, useErrorMessage } from '../../../hooks';
import {
  usePreviewImportMutation,
  useStartImportMutation,
  type FileProfile,
  type ImportJobRead,
  type ImportSettings,
} from '../../../services/generatedApi';
import { ImportLayout, type WizardStep } from '../ImportLayout';
import { SummaryDetails } from '../summary/SummaryDetails';
import { useProblemMessage } from '../useProblemMessage';
import { ColumnsStep } from './ColumnsStep';
import { FormatQuestion } from './FormatQuestion';
import { ValuesStep } from './ValuesStep';

interface ImportWizardProps {
  job: ImportJobRead;
  profile: FileProfile;
  savedSettings: ImportSettings;
}

const PREVIOUS_STEPS = { values: 'columns', preview: 'values' } as const;

function getInitialStep({ summary, problem }: ImportJobRead): WizardStep {
  if (summary || problem?.question) return 'preview';
  return problem ? 'values' : 'columns';
}

export function ImportWizard({ job, profile, savedSettings }: ImportWizardProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const getProblemMessage = useProblemMessage();
  const { draft, setDraft, clearDraft } = useDraft<ImportSettings>(
    `import/${job.id}/${job.sheetName ?? ''}`,
  );
  const [step, setStep] = useState(getInitialStep(job));
  const [isValidated, setIsValidated] = useState(false);
  const [previewImport, previewState] = usePreviewImportMutation();
  const [startImport, startState] = useStartImportMutation();
  const settings = draft ?? savedSettings;
  const { summary, problem } = job;

  useAndroidBack(step === 'columns' ? undefined : () => setStep(PREVIOUS_STEPS[step]));

  async function requestPreview(importSettings: ImportSettings) {
    setIsValidated(true);
    if (listMissingDefaults(job.kind, importSettings).length > 0) {
      return showToast({ tone: 'danger', message: t('imports.values.incomplete') });
    }
    const { error } = await previewImport({ importId: job.id, importSettings });
    if (error) return showToast({ tone: 'danger', message: getErrorMessage(error) });
    clearDraft();
    setStep('preview');
  }

  async function requestImport() {
    const { error } = await startImport({ importId: job.id });
    if (error) showToast({ tone: 'danger', message: getErrorMessage(error) });
  }

  const renderBackButton = (previousStep: WizardStep) => (
    <Button
      variant="secondary"
      label={t('common.actions.back')}
      accessibilityLabel={t('imports.steps.back', { name: t(`imports.steps.${previousStep}`) })}
      onPress={() => setStep(previousStep)}
    />
  );

  if (step === 'columns') {
    const footer = (
      <Button
        label={t('common.actions.next')}
        isDisabled={listUnmappedGroups(profile, settings).length > 0}
        onPress={() => setStep('values')}
        className="flex-1"
      />
    );
    return (
      <ImportLayout key={step} job={job} step={step} footer={footer}>
        <ColumnsStep job={job} profile={profile} settings={settings} onChange={setDraft} />
      </ImportLayout>
    );
  }

  if (step === 'preview' && summary) {
    const footer = (
      <>
        {renderBackButton('values')}
        <Button
          label={t('imports.counts.importRows', { count: summary.acceptedRowCount })}
          icon="check"
          isDisabled={summary.acceptedRowCount === 0}
          isLoading={startState.isLoading}
          onPress={requestImport}
          className="flex-1"
        />
      </>
    );
    return (
      <ImportLayout key={step} job={job} step={step} footer={footer}>
        <SummaryDetails job={job} summary={summary} isPreview />
      </ImportLayout>
    );
  }

  if (step === 'preview' && problem?.question) {
    return (
      <ImportLayout key={step} job={job} step={step} footer={renderBackButton('values')}>
        <FormatQuestion
          problem={problem}
          onAnswer={answer => requestPreview({ ...settings, ...answer })}
        />
      </ImportLayout>
    );
  }

  const footer = (
    <>
      {renderBackButton('columns')}
      <Button
        label={t('imports.steps.preview')}
        isLoading={previewState.isLoading}
        onPress={() => requestPreview(settings)}
        className="flex-1"
      />
    </>
  );
  return (
    <ImportLayout key="values" job={job} step="values" footer={footer}>
      {problem && !problem.question && (
        <Notice tone="danger" title={t('imports.failed')} message={getProblemMessage(problem)} />
      )}
      <ValuesStep job={job} settings={settings} onChange={setDraft} isValidated={isValidated} />
    </ImportLayout>
  );
}
