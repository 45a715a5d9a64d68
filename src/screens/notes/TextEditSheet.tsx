import { useTranslation } from 'react-i18next';

import { Button, InputBox, Sheet } from '../../components';
import { useDraft } from '../../hooks';

interface DraftInputProps {
  title: string;
  draftKey: string;
  savedText: string;
  maxLength: number;
}

interface TextEditSheetProps extends DraftInputProps {
  subtitle: string;
  /** Receives the trimmed text, and resolves to true once it is stored. */
  onSave: (text: string) => Promise<boolean>;
  onClose: () => void;
}

function DraftInput({ title, draftKey, savedText, maxLength }: DraftInputProps) {
  const { draft, setDraft } = useDraft<string>(draftKey);
  return (
    <InputBox
      autoFocus
      multiline
      accessibilityLabel={title}
      maxLength={maxLength}
      value={draft ?? savedText}
      onChangeText={setDraft}
    />
  );
}

/** Edits the note field of a record. Closing the sheet saves, so that no typed text is lost. */
export function TextEditSheet({ subtitle, onSave, onClose, ...inputProps }: TextEditSheetProps) {
  const { t } = useTranslation();
  const { title, draftKey, savedText } = inputProps;
  const { draft = savedText, clearDraft } = useDraft<string>(draftKey);

  async function saveAndClose() {
    onClose();
    if (draft.trim() === savedText || (await onSave(draft.trim()))) clearDraft();
  }

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={subtitle}
      onClose={saveAndClose}
      footer={<Button label={t('accounts.notes.save')} onPress={saveAndClose} className="flex-1" />}
    >
      <DraftInput {...inputProps} />
    </Sheet>
  );
}
