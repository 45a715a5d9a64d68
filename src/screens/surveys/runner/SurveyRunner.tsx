import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Fade, FieldError, joinClasses, Screen, Tag, Text } from '../../../components';
import { findAnswerProblem, isAnswered, type SurveyDraft } from '../../../features/surveys/answers';
import type { Question } from '../../../features/surveys/surveys';
import { AnswerInput } from './AnswerInput';

interface SurveyRunnerProps {
  title: string;
  questions: Question[];
  draft: SurveyDraft;
  /** Undefined in the builder's preview. */
  accountId?: string;
  isSubmitting?: boolean;
  onDraftChange: (draft: SurveyDraft) => void;
  /** Called only when every answer is valid. */
  onSubmit: () => void;
  /** Called only when every number parses. Undefined in the builder's preview. */
  onSaveDraft?: () => void;
  onBack?: () => void;
}

/** Shows one question at a time. Any can be skipped; submitting returns to a required one. */
export function SurveyRunner(props: SurveyRunnerProps) {
  const { questions, draft, onDraftChange, onSaveDraft } = props;
  const { answers, questionIndex } = draft;
  const { t } = useTranslation();
  const [wasBlocked, setWasBlocked] = useState(false);
  const [isFormatChecked, setIsFormatChecked] = useState(false);
  const question = questions[questionIndex];
  const problems = questions.map(each => findAnswerProblem(each, answers));
  const firstProblemIndex = problems.findIndex(Boolean);
  const problem = problems[questionIndex];
  const isProblemVisible = problem === 'notNumber' ? isFormatChecked : wasBlocked;
  const visibleProblem = isProblemVisible ? problem : null;
  // Once a blocked submission is repaired, the rep need not page to the end again.
  const showsSubmit =
    questionIndex === questions.length - 1 || (wasBlocked && firstProblemIndex === -1);
  const showQuestion = (index: number) => onDraftChange({ answers, questionIndex: index });

  /** A malformed number keeps the rep on its question, where the error is in view. */
  function leaveQuestion(action: () => void) {
    setIsFormatChecked(problem === 'notNumber');
    if (problem !== 'notNumber') action();
  }

  function submitAnswers() {
    if (firstProblemIndex === -1) return props.onSubmit();
    setWasBlocked(true);
    return showQuestion(firstProblemIndex);
  }

  function getSegmentClass({ id }: Question, index: number): string {
    if (wasBlocked && problems[index]) return 'bg-danger';
    if (isAnswered(answers[id])) return 'bg-primary';
    return index === questionIndex ? 'bg-primary/40' : 'bg-muted/15';
  }

  const goForward = () =>
    leaveQuestion(showsSubmit ? submitAnswers : () => showQuestion(questionIndex + 1));
  const requiredTone = visibleProblem === 'missing' ? 'danger' : 'primary';
  return (
    <Screen
      title={props.title}
      actions={
        onSaveDraft && (
          <Button
            variant="header"
            label={t('surveys.runner.saveDraft')}
            onPress={() => leaveQuestion(onSaveDraft)}
          />
        )
      }
      onBack={props.onBack}
      footer={
        <>
          {questionIndex > 0 && (
            <Button
              variant="secondary"
              label={t('surveys.runner.previous')}
              onPress={() => leaveQuestion(() => showQuestion(questionIndex - 1))}
            />
          )}
          <Button
            icon={showsSubmit ? 'check' : undefined}
            label={t(showsSubmit ? 'surveys.runner.submit' : 'common.actions.next')}
            isLoading={props.isSubmitting}
            onPress={goForward}
            className="flex-1"
          />
        </>
      }
    >
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" aria-live="polite">
          {t('surveys.runner.position', { position: questionIndex + 1, total: questions.length })}
        </Text>
        <Tag
          tone={question.required ? requiredTone : 'neutral'}
          label={t(question.required ? 'surveys.required' : 'common.optional')}
        />
      </View>
      <View aria-hidden className="flex-row gap-0.5">
        {questions.map((each, index) => (
          <View
            key={each.id}
            className={joinClasses('h-1.5 flex-1 rounded-full', getSegmentClass(each, index))}
          />
        ))}
      </View>
      <Fade key={question.id} offset={8}>
        <View className="gap-3">
          <Text role="heading" variant="title" className="mt-2">
            {question.text}
          </Text>
          {question.type === 'multi_choice' && (
            <Text variant="secondary">{t('surveys.runner.chooseAll')}</Text>
          )}
          {visibleProblem && (
            <FieldError message={t(`surveys.runner.problems.${visibleProblem}`)} />
          )}
          <AnswerInput
            question={question}
            answer={answers[question.id]}
            accountId={props.accountId}
            hasError={!!visibleProblem}
            onChange={answer =>
              onDraftChange({ questionIndex, answers: { ...answers, [question.id]: answer } })
            }
            onSubmitEditing={goForward}
          />
        </View>
      </Fade>
    </Screen>
  );
}
