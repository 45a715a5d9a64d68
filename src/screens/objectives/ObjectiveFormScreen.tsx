import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Field,
  FormDateField,
  FormSegmentedField,
  FormTextField,
  Text,
} from '../../components';
import {
  getObjectiveFormValues,
  objectiveFormSchema,
} from '../../features/objectives/objectiveForm';
import { EVIDENCE_TYPES, type Objective } from '../../features/objectives/objectives';
import { useRecord, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import {
  useCreateObjectiveMutation,
  useDeleteObjectiveMutation,
  useUpdateObjectiveMutation,
} from '../../services/generatedApi';
import { DeleteButton } from '../editors/DeleteButton';
import { EditorScreen } from '../editors/EditorScreen';
import { MarketsField, SupplierField } from '../editors/scopeFields';
import { useEditorForm } from '../editors/useEditorForm';
import { MissingObjectiveScreen } from './components/MissingObjectiveScreen';

function ObjectiveForm({ objective }: { objective: Objective | undefined }) {
  const { t } = useTranslation();
  const [createObjective] = useCreateObjectiveMutation();
  const [updateObjective] = useUpdateObjectiveMutation();
  const [deleteObjective] = useDeleteObjectiveMutation();
  const { control, status, closeScreens } = useEditorForm({
    schema: objectiveFormSchema,
    defaultValues: getObjectiveFormValues(objective, useToday()),
    save: (values, newId) =>
      objective
        ? updateObjective({ objectiveId: objective.id, objectiveUpdate: values })
        : createObjective({ 'Idempotency-Key': newId, objectiveCreate: { id: newId, ...values } }),
    successMessage: t('objectives.form.saved'),
  });
  const evidence = useWatch({ control, name: 'evidence' });

  return (
    <EditorScreen
      title={t(objective ? 'objectives.form.editTitle' : 'objectives.form.newTitle')}
      status={status}
      headerActions={
        objective && (
          <DeleteButton
            area="objectives"
            title={objective.title}
            deleteRecord={() => deleteObjective({ objectiveId: objective.id })}
            onDeleted={() => closeScreens(2)}
          />
        )
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('objectives.form.title')}
          placeholder={t('objectives.form.titleExample')}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('objectives.form.description')}
          placeholder={t('common.optional')}
          multiline
        />
        <SupplierField control={control} name="supplierId" />
      </Card>
      <Card>
        {objective ? (
          <Field label={t('objectives.form.evidence')} hint={t('objectives.form.evidenceFixed')}>
            <Text variant="bodyStrong">{t(`objectives.evidence.${evidence}`)}</Text>
          </Field>
        ) : (
          <FormSegmentedField
            control={control}
            name="evidence"
            label={t('objectives.form.evidence')}
            hint={t(`objectives.form.evidenceHints.${evidence}`)}
            options={EVIDENCE_TYPES.map(value => ({
              value,
              label: t(`objectives.evidence.${value}`),
            }))}
          />
        )}
        {evidence === 'number' && (
          <FormTextField
            control={control}
            name="target"
            label={t('objectives.form.target')}
            hint={t('objectives.form.targetHint')}
            inputMode="decimal"
          />
        )}
      </Card>
      <Card>
        <MarketsField control={control} name="marketIds" />
        <View className="flex-row flex-wrap gap-3">
          {(['startDate', 'endDate'] as const).map(name => (
            <FormDateField
              key={name}
              control={control}
              name={name}
              label={t(`objectives.form.${name}`)}
              className="min-w-[150px] flex-1"
            />
          ))}
        </View>
      </Card>
    </EditorScreen>
  );
}

export function ObjectiveFormScreen({ route }: ScreenProps<'ObjectiveForm'>) {
  const objectiveId = route.params?.objectiveId;
  const objective = useRecord('objectives', objectiveId);
  return objectiveId && !objective ? (
    <MissingObjectiveScreen />
  ) : (
    <ObjectiveForm objective={objective} />
  );
}
