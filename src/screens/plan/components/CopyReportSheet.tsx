import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet } from '../../../components';
import { listSkipReasons, type WeekCopy } from '../../../features/plan/copyWeek';

interface CopyReportSheetProps {
  copy: WeekCopy;
  onUndo: () => void;
  onClose: () => void;
}

/** Names the stops that a copy skipped, by reason. */
export function CopyReportSheet({ copy, onUndo, onClose }: CopyReportSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('plan.copy.copied', { count: copy.copiedCount })}
      footer={
        <>
          {copy.copiedCount > 0 && (
            <Button variant="secondary" label={t('common.actions.undo')} onPress={onUndo} />
          )}
          <Button label={t('common.actions.done')} onPress={onClose} className="flex-1" />
        </>
      }
    >
      {listSkipReasons(copy).map(reason => (
        <Notice
          key={reason}
          tone={reason === 'duplicate' ? 'neutral' : 'warning'}
          title={t(`plan.copy.${reason}`, { count: copy.skippedNames[reason].length })}
          message={copy.skippedNames[reason].join(', ')}
        />
      ))}
    </Sheet>
  );
}
