import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, Button, Card, ListRow, useToast, type MenuAction } from '../../../components';
import { DragHandle, SortableList } from '../../../components/SortableList';
import { MAX_QUESTION_COUNT } from '../../../features/surveys/surveyForm';
import type { Question } from '../../../features/surveys/surveys';
import { useBreakpoint } from '../../../theme';
import { moveItem } from '../../../utils/moveItem';
import { QUESTION_ICONS } from '../questionIcons';
import { QuestionSheet } from './QuestionSheet';

const ROW_GAP = 8;

interface QuestionListProps {
  questions: Question[];
  onChange: (questions: Question[]) => void;
}

/** Questions reorder by dragging, or through their menu for keyboards and screen readers. */
export function QuestionList({ questions, onChange }: QuestionListProps) {
  const { t } = useTranslation();
  const { isMedium } = useBreakpoint();
  const showToast = useToast();
  // `questions.length` stands for a new question.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function saveQuestion(index: number, question: Question) {
    onChange([...questions.slice(0, index), question, ...questions.slice(index + 1)]);
    setEditedIndex(null);
  }

  function removeQuestion(index: number) {
    onChange(questions.filter(question => question !== questions[index]));
    showToast({ message: t('surveys.builder.questionRemoved'), onUndo: () => onChange(questions) });
  }

  function listActions(index: number): MenuAction[] {
    const moves = [
      { label: t('surveys.builder.moveUp'), icon: 'arrow-up', toIndex: index - 1 },
      { label: t('surveys.builder.moveDown'), icon: 'arrow-down', toIndex: index + 1 },
    ] as const;
    return [
      ...moves
        .filter(({ toIndex }) => toIndex in questions)
        .map(({ toIndex, ...action }) => ({
          ...action,
          onPress: () => onChange(moveItem(questions, index, toIndex)),
        })),
      {
        label: t('common.actions.remove'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => removeQuestion(index),
      },
    ];
  }

  function renderQuestion({ text, type, required }: Question, index: number) {
    return (
      <Card isPadded={false}>
        <ListRow
          icon={isMedium ? QUESTION_ICONS[type] : undefined}
          title={`${index + 1}. ${text}`}
          subtitle={`${t(`surveys.types.${type}`)} · ${t(required ? 'surveys.required' : 'common.optional')}`}
          onPress={() => setEditedIndex(index)}
          actions={
            <>
              <ActionMenu
                title={text}
                accessibilityLabel={t('surveys.builder.questionActions', { position: index + 1 })}
                actions={listActions(index)}
              />
              <DragHandle />
            </>
          }
        />
      </Card>
    );
  }

  return (
    <>
      {questions.length > 0 && (
        <SortableList
          items={questions}
          gap={ROW_GAP}
          renderItem={renderQuestion}
          onReorder={onChange}
        />
      )}
      {questions.length < MAX_QUESTION_COUNT && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('surveys.builder.addQuestion')}
          onPress={() => setEditedIndex(questions.length)}
        />
      )}
      {editedIndex !== null && (
        <QuestionSheet
          question={questions.at(editedIndex)}
          onSave={question => saveQuestion(editedIndex, question)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
