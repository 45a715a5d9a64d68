import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Notice, ProgressBar, Text } from '../../components';
import type { WorkerStatus } from '../../features/imports/importJobs';
import { useIsOnline } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { ImportJobRead } from '../../services/generatedApi';
import { KIND_APPEARANCE } from './importAppearance';
import { ImportLayout } from './ImportLayout';

export function ImportProgress({ job, status }: { job: ImportJobRead; status: WorkerStatus }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isOnline = useIsOnline();
  const title = t(`imports.progress.${status}.title`);

  return (
    <ImportLayout job={job}>
      <Card>
        <View className="items-center gap-2 pb-2 pt-4">
          <IconTile {...KIND_APPEARANCE[job.kind]} size="large" />
          <Text role="heading" variant="section" aria-live="polite">
            {title}
          </Text>
          <Text variant="secondary" className="text-center">
            {t(`imports.progress.${status}.message`)}
          </Text>
        </View>
        <ProgressBar progress={job.progress} accessibilityLabel={title} />
        <Text variant="secondaryStrong" color="muted" className="pb-2 text-center">
          {job.progress > 0 ? formatPercent(job.progress) : t('imports.progress.waiting')}
        </Text>
      </Card>
      {!isOnline && <Notice tone="warning" message={t('imports.progress.offline')} />}
    </ImportLayout>
  );
}
