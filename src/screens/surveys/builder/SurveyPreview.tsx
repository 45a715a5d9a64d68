import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import type { SurveyDraft } from '../../../features/surveys/answers';
import type { Question } from '../../../features/surveys/surveys';
import { useAndroidBack } from '../../../hooks';
import { SurveyRunner } from '../runner/SurveyRunner';

/** The preview takes no photos, so a photo question counts as answered. */
function createPreviewDraft(questions: Question[]): SurveyDraft {
  const photoQuestions = questions.filter(question => question.type === 'photo');
  return {
    answers: Object.fromEntries(photoQuestions.map(question => [question.id, 'preview'])),
    questionIndex: 0,
  };
}

/** Runs unsaved `questions` as a rep will see them, and stores nothing. */
export function SurveyPreview({ questions, onClose }: { questions: Question[]; onClose(): void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [draft, setDraft] = useState(() => createPreviewDraft(questions));
  useAndroidBack(onClose);
  return (
    <SurveyRunner
      title={t('surveys.builder.preview')}
      questions={questions}
      draft={draft}
      onDraftChange={setDraft}
      onBack={onClose}
      onSubmit={() => {
        onClose();
        showToast({ tone: 'primary', message: t('surveys.builder.previewEnded') });
      }}
    />
  );
}
