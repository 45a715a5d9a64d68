import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { DistributorSheet } from '../companies/DistributorSheet';
import { SupplierSheet } from '../companies/SupplierSheet';
import { MarketSheet } from '../markets/MarketSheet';

const SHEETS = { markets: MarketSheet, distributors: DistributorSheet, suppliers: SupplierSheet };

interface AddRecordButtonProps {
  kind: keyof typeof SHEETS;
  onAdded(id: string): void;
}

/** Goes below a select field, and creates the missing option without leaving the form. */
export function AddRecordButton({ kind, onAdded }: AddRecordButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const RecordSheet = SHEETS[kind];

  function closeSheet(savedRecord?: { id: string }) {
    setIsOpen(false);
    if (savedRecord) onAdded(savedRecord.id);
  }

  return (
    <>
      <Button
        variant="text"
        icon="plus"
        label={t(`admin.${kind}.add`)}
        onPress={() => setIsOpen(true)}
        className="-my-3 self-start"
      />
      {isOpen && <RecordSheet onClose={closeSheet} />}
    </>
  );
}
