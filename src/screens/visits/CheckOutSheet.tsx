import { useTranslation } from 'react-i18next';

import { Button, Field, ListRow, RowGroup, Sheet, Tag, Text } from '../../components';
import { isTaskOpen } from './useVisitTasks';
import type { VisitTask } from './VisitTask';
import { VisitTaskRow } from './VisitTaskRow';

interface CheckOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
  subtitle: string;
  tasks: VisitTask[];
  noteCount: number;
  isCompleting: boolean;
  onComplete: () => void;
}

export function CheckOutSheet({
  isOpen,
  onClose,
  subtitle,
  tasks,
  noteCount,
  isCompleting,
  onComplete,
}: CheckOutSheetProps) {
  const { t } = useTranslation();
  const openTasks = tasks.filter(isTaskOpen);
  const doneTasks = tasks.filter(task => !isTaskOpen(task) && task.doneCount > 0);
  const hasRecords = noteCount > 0 || tasks.some(task => task.doneCount > 0);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('visits.checkOut.button')}
      subtitle={subtitle}
      footer={
        <Button
          icon="check"
          label={t('visits.checkOut.complete')}
          isLoading={isCompleting}
          onPress={onComplete}
          className="flex-1"
        />
      }
    >
      {!hasRecords && <Text color="muted">{t('visits.checkOut.nothingRecorded')}</Text>}
      {(doneTasks.length > 0 || noteCount > 0) && (
        <Field label={t('visits.checkOut.done')}>
          <RowGroup>
            {doneTasks.map(task => (
              <VisitTaskRow key={task.title} task={task} />
            ))}
            {noteCount > 0 && (
              <ListRow
                icon="note-text-outline"
                tone="gold"
                title={t('visits.checkOut.noteCount', { count: noteCount })}
                trailing={<Tag tone="success" label={t('visits.checkOut.done')} />}
              />
            )}
          </RowGroup>
        </Field>
      )}
      {openTasks.length > 0 && (
        <Field label={t('visits.checkOut.open')}>
          <RowGroup>
            {openTasks.map(task => (
              <VisitTaskRow
                key={task.title}
                task={task}
                onPress={() => {
                  onClose();
                  task.onPress();
                }}
              />
            ))}
          </RowGroup>
        </Field>
      )}
    </Sheet>
  );
}
