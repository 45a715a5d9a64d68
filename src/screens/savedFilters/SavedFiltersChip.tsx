import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  EmptyState,
  FormTextField,
  IconButton,
  ListRow,
  RowGroup,
  Sheet,
  useToast,
} from '../../components';
import {
  buildCreateFilterWrite,
  buildDeleteFilterWrite,
  savedFilterFormSchema,
  type SavedFilter,
} from '../../features/savedFilters/savedFilterWrites';
import { useEnqueueWrite, useRecords } from '../../hooks';
import { usePlatform } from '../../platform';

interface SavedFiltersChipProps {
  kind: SavedFilter['kind'];
  /** The current filters. An empty object cannot be saved. */
  criteria: SavedFilter['criteria'];
  /** Receives stored criteria, which an older version of the app may have written. */
  onApply(criteria: SavedFilter['criteria']): void;
}

/** Opens the user's saved filters of one kind. Saving and deleting are queued. */
export function SavedFiltersChip({ kind, criteria, onApply }: SavedFiltersChipProps) {
  const { t } = useTranslation();
  const { random } = usePlatform();
  const showToast = useToast();
  const enqueueWrite = useEnqueueWrite();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(savedFilterFormSchema),
    defaultValues: { name: '' },
  });
  const savedFilters = useRecords('savedFilters')
    .filter(savedFilter => savedFilter.kind === kind)
    .sort((left, right) => left.name.localeCompare(right.name));
  const canSave = Object.keys(criteria).length > 0;

  const createFilter = (fields: Omit<SavedFilter, 'id'>) =>
    enqueueWrite(buildCreateFilterWrite({ ...fields, id: random.createUuid() }));

  const saveFilter = handleSubmit(async ({ name }) => {
    if (await createFilter({ kind, name, criteria })) {
      reset();
      setIsOpen(false);
      showToast({ message: t('savedFilters.saved') });
    }
  });

  async function deleteFilter(savedFilter: SavedFilter) {
    if (await enqueueWrite(buildDeleteFilterWrite(savedFilter.id))) {
      showToast({ message: t('savedFilters.deleted'), onUndo: () => createFilter(savedFilter) });
    }
  }

  function applyFilter(savedFilter: SavedFilter) {
    setIsOpen(false);
    onApply(savedFilter.criteria);
  }

  return (
    <>
      <Chip
        label={t('savedFilters.chip')}
        accessibilityLabel={t('savedFilters.title')}
        icon="bookmark-outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('savedFilters.title')}
        footer={
          canSave && (
            <Button
              label={t('common.actions.save')}
              isLoading={formState.isSubmitting}
              onPress={saveFilter}
              className="flex-1"
            />
          )
        }
      >
        {savedFilters.length > 0 && (
          <RowGroup>
            {savedFilters.map(savedFilter => (
              <ListRow
                key={savedFilter.id}
                icon="bookmark-outline"
                title={savedFilter.name}
                onPress={() => applyFilter(savedFilter)}
                actions={
                  <IconButton
                    icon="trash-can-outline"
                    accessibilityLabel={t('savedFilters.delete', { name: savedFilter.name })}
                    onPress={() => deleteFilter(savedFilter)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
        {savedFilters.length === 0 && !canSave && (
          <EmptyState
            icon="bookmark-outline"
            title={t('savedFilters.emptyTitle')}
            message={t('savedFilters.emptyMessage')}
          />
        )}
        {canSave && (
          <FormTextField
            control={control}
            name="name"
            label={t('savedFilters.name')}
            returnKeyType="done"
            onSubmitEditing={saveFilter}
          />
        )}
      </Sheet>
    </>
  );
}
