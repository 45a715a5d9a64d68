import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useRecordDeletion, type RecordDeletion } from './useRecordDeletion';

export function DeleteButton(deletion: RecordDeletion & { area: 'objectives' | 'surveys' }) {
  const { t } = useTranslation();
  const startDeletion = useRecordDeletion();
  return (
    <IconButton
      variant="header"
      icon="trash-can-outline"
      accessibilityLabel={t(`${deletion.area}.deletion.label`)}
      onPress={() => startDeletion(deletion)}
    />
  );
}
