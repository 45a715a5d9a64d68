import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../components';
import { confirmFacings, labelFacings, removeFacings } from '../../../features/shelf/corrections';
import { findLookAlikes, type Facing } from '../../../features/shelf/facings';
import { UNKNOWN_BRAND, type Detection, type FacingLabel } from '../../../features/shelf/types';
import { FacingGrid, type CropSource } from './FacingGrid';
import { ProductPicker } from './ProductPicker';
import type { ShelfEditor } from './useShelfEditor';

export interface Review {
  brand: string;
  facings: Facing[];
  initialSelection: Facing[];
}

interface SheetProps {
  editor: ShelfEditor;
  source: CropSource;
  onClose: () => void;
}

interface LookAlikes {
  label: FacingLabel;
  facings: Facing[];
}

function useSelection(facings: Facing[], initialSelection: Facing[]) {
  const [selectedKeys, onChange] = useState(initialSelection.map(facing => facing.key));
  const selected = facings.filter(facing => selectedKeys.includes(facing.key));
  return { selected, gridProps: { facings, selectedKeys, onChange } };
}

function LookAlikeSheet({ label, facings, editor, source, onClose }: SheetProps & LookAlikes) {
  const { t } = useTranslation();
  const { selected, gridProps } = useSelection(facings, facings);
  return (
    <Sheet
      isOpen
      title={t('shelf.review.lookAlikesTitle', { brand: label.brand })}
      subtitle={t('shelf.review.lookAlikesSubtitle')}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label={t('shelf.review.skip')} onPress={onClose} />
          <Button
            label={t('shelf.review.nameLookAlikes', { count: selected.length })}
            isDisabled={selected.length === 0}
            className="flex-1"
            onPress={() => {
              editor.addEdits(labelFacings(selected, label, editor.createId));
              onClose();
            }}
          />
        </>
      }
    >
      <FacingGrid {...gridProps} source={source} />
    </Sheet>
  );
}

/** Confirms, renames or removes the selected facings. After a rename it offers their look-alikes. */
export function ReviewSheet({ review, ...props }: SheetProps & { review: Review }) {
  const { editor, source, onClose } = props;
  const { t } = useTranslation();
  const { selected, gridProps } = useSelection(review.facings, review.initialSelection);
  const [isPicking, setIsPicking] = useState(false);
  const [lookAlikes, setLookAlikes] = useState<LookAlikes>();
  const isUnknown = review.brand === UNKNOWN_BRAND;
  const isDisabled = selected.length === 0;

  function finishReview(edits: Detection[]) {
    editor.addEdits(edits);
    onClose();
  }

  function nameSelection(label: FacingLabel) {
    editor.addEdits(labelFacings(selected, label, editor.createId));
    const facings = findLookAlikes(editor.detections, selected, label.brand);
    if (facings.length > 0 && label.brand !== UNKNOWN_BRAND) {
      setLookAlikes({ label, facings });
    } else {
      onClose();
    }
  }

  if (lookAlikes) return <LookAlikeSheet {...props} {...lookAlikes} />;
  if (isPicking)
    return <ProductPicker onSelect={nameSelection} onClose={() => setIsPicking(false)} />;
  return (
    <Sheet
      isOpen
      title={review.brand || t('shelf.unknownBrand')}
      subtitle={t('shelf.review.selected', {
        selectedCount: selected.length,
        count: review.facings.length,
      })}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={isUnknown ? 'primary' : 'secondary'}
            label={t(isUnknown ? 'shelf.review.name' : 'shelf.review.rename')}
            isDisabled={isDisabled}
            className="flex-1"
            onPress={() => setIsPicking(true)}
          />
          {!isUnknown && (
            <Button
              icon="check"
              label={t('shelf.review.confirm')}
              isDisabled={isDisabled}
              className="flex-1"
              onPress={() => finishReview(confirmFacings(selected, editor.createId))}
            />
          )}
        </>
      }
    >
      <FacingGrid {...gridProps} source={source} />
      <Button
        variant="dangerOutline"
        size="medium"
        icon="close"
        label={t('shelf.review.remove')}
        isDisabled={isDisabled}
        className="self-start"
        onPress={() => finishReview(removeFacings(selected, editor.createId))}
      />
    </Sheet>
  );
}
