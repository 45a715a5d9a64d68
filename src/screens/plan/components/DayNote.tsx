import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, joinClasses, Text } from '../../../components';
import { buildDayNoteWrite } from '../../../features/plan/planWrites';
import { MAX_PLAN_NOTE_LENGTH, selectDayNote } from '../../../features/plan/stops';
import { useAppSelector, useCurrentUser, useEnqueueWrite } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { usePlatform } from '../../../platform';
import type { PlainDate } from '../../../utils/plainDates';
import { TextEditSheet } from '../../notes/TextEditSheet';

/** The day's note, or a prompt to add one. `isCompact` fits a column. */
export function DayNote({ date, isCompact }: { date: PlainDate; isCompact?: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { random } = usePlatform();
  const userId = useCurrentUser().id;
  const enqueueWrite = useEnqueueWrite();
  const note = useAppSelector(state => selectDayNote(state, date));
  const [isEditing, setIsEditing] = useState(false);

  const saveNote = (text: string) =>
    enqueueWrite(buildDayNoteWrite({ id: note?.id ?? random.createUuid(), userId, date, text }));
  const prompt = t(isCompact ? 'plan.dayNote.addShort' : 'plan.dayNote.add');
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsEditing(true)}
        className={joinClasses(
          'min-h-11 flex-row items-center active:opacity-70',
          isCompact ? 'gap-1 rounded-field p-2' : 'gap-3 rounded-card px-4 py-3',
          note ? 'bg-gold/12' : 'border border-dashed border-muted/40',
        )}
      >
        {!(note && isCompact) && (
          <Icon
            name={note ? 'note-text-outline' : 'note-plus-outline'}
            size={isCompact ? 16 : 22}
          />
        )}
        <Text
          variant={isCompact ? 'caption' : 'body'}
          color={note ? 'foreground' : 'muted'}
          numberOfLines={6}
          className="flex-1"
        >
          {note?.text ?? prompt}
        </Text>
      </Pressable>
      {isEditing && (
        <TextEditSheet
          title={t('plan.dayNote.title')}
          subtitle={formatDate(date, 'long')}
          draftKey={`plan/day/${date}`}
          savedText={note?.text ?? ''}
          maxLength={MAX_PLAN_NOTE_LENGTH}
          onSave={saveNote}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
