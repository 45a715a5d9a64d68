import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components';
import type { ShelfSection } from '../../features/shelf/types';

interface SectionChipsProps {
  sections: ShelfSection[];
  value: ShelfSection;
  onChange: (section: ShelfSection) => void;
}

export function SectionChips({ sections, value, onChange }: SectionChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {sections.map(section => (
        <Chip
          key={section}
          label={t(`shelf.sections.${section}`)}
          isSelected={section === value}
          onPress={() => onChange(section)}
        />
      ))}
    </ChipRow>
  );
}
