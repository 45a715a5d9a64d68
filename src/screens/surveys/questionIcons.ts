import type { IconName } from '../../components';
import type { QuestionType } from '../../features/surveys/surveys';

export const QUESTION_ICONS: Record<QuestionType, IconName> = {
  single_choice: 'radiobox-marked',
  multi_choice: 'checkbox-multiple-marked-outline',
  number: 'pound',
  text: 'text',
  photo: 'camera-outline',
};
