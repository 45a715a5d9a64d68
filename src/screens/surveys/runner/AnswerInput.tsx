import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow, EmptyState, IconButton, InputBox, toggleValue } from '../../../components';
import {
  MAX_TEXT_ANSWER_LENGTH,
  toggleSign,
  type DraftAnswer,
} from '../../../features/surveys/answers';
import type { Question } from '../../../features/surveys/surveys';
import { EvidencePhotoField } from '../../photos';

interface AnswerInputProps {
  question: Question;
  answer: DraftAnswer | undefined;
  /** Undefined in the builder's preview, which takes no photos. */
  accountId: string | undefined;
  hasError: boolean;
  onChange: (answer: DraftAnswer) => void;
  onSubmitEditing: () => void;
}

function ChoiceInput({ question, answer = [], hasError, onChange }: AnswerInputProps) {
  const isMultiple = question.type === 'multi_choice';
  const chosenOptions = [answer].flat();

  function chooseOption(option: string) {
    if (isMultiple) return onChange(toggleValue(chosenOptions, option));
    // A second press clears an optional answer.
    return onChange(option === answer && !question.required ? '' : option);
  }

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={question.text} className="gap-3">
      {question.options.map(option => (
        <ChoiceRow
          key={option}
          kind={isMultiple ? 'checkbox' : 'radio'}
          label={option}
          isOutlined
          isChecked={chosenOptions.includes(option)}
          hasError={hasError}
          onPress={() => chooseOption(option)}
        />
      ))}
    </View>
  );
}

export function AnswerInput(props: AnswerInputProps) {
  const { question, answer, accountId, hasError, onChange } = props;
  const { t } = useTranslation();
  const value = typeof answer === 'string' ? answer : '';
  const textProps = { accessibilityLabel: question.text, value, hasError, onChangeText: onChange };
  switch (question.type) {
    case 'single_choice':
    case 'multi_choice':
      return <ChoiceInput {...props} />;
    case 'number':
      return (
        <InputBox
          {...textProps}
          inputMode="decimal"
          returnKeyType="done"
          autoFocus={value === ''}
          placeholder={t('surveys.runner.enterNumber')}
          onSubmitEditing={props.onSubmitEditing}
          trailing={
            // The decimal keypad has no minus key.
            <IconButton
              icon="plus-minus-variant"
              accessibilityLabel={t('surveys.runner.toggleSign')}
              onPress={() => onChange(toggleSign(value))}
            />
          }
        />
      );
    case 'text':
      return (
        <InputBox
          {...textProps}
          multiline
          maxLength={MAX_TEXT_ANSWER_LENGTH}
          placeholder={t('surveys.runner.enterText')}
        />
      );
    case 'photo':
      return accountId ? (
        <EvidencePhotoField
          accountId={accountId}
          label={question.text}
          value={value}
          hasError={hasError}
          onChange={photoId => onChange(photoId ?? '')}
        />
      ) : (
        <EmptyState isCompact icon="camera-outline" title={t('surveys.builder.previewPhoto')} />
      );
  }
}
