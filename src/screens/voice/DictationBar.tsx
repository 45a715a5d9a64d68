interface DictationBarProps {
  /** Called once per finished utterance; the caller appends `text` to the note. */
  onText: (text: string) => void;
}

export function DictationBar(_props: DictationBarProps) {
  return null;
}
