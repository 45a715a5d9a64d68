import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  QueryState,
  Screen,
  SelectChip,
  SelectField,
} from '../../../components';
import { resolveDates, type DashboardView } from '../../../features/dashboards/view';
import { useCurrentUser, useRecordOptions, useToday } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { useGetSurveyReportQuery } from '../../../services/generatedApi';
import { DateRangeChip } from '../../dashboards/components/DateRangeChip';
import { ExportSheet } from '../../imports/ExportSheet';
import { useLiveTag } from '../../interactions/useLiveTag';
import { useSortedSurveys } from '../useSortedSurveys';
import { ReportBody } from './ReportBody';

export function SurveyReportScreen({ navigation, route }: ScreenProps<'SurveyReports'>) {
  const { t } = useTranslation();
  const { isAdmin } = useCurrentUser();
  const refreshReport = useLiveTag('surveys');
  const surveys = useSortedSurveys();
  const marketOptions = useRecordOptions('markets');
  const [marketId, setMarketId] = useState<string | null>(null);
  const [period, setPeriod] = useState<DashboardView>({ range: 'last12Months' });
  const [isExportOpen, setIsExportOpen] = useState(false);
  const survey = surveys.find(({ id }) => id === route.params?.surveyId) ?? surveys.at(0);
  const params = { marketId: marketId ?? undefined, ...resolveDates(period, useToday()) };
  const query = useGetSurveyReportQuery(survey ? { surveyId: survey.id, ...params } : skipToken);
  const title = t('common.navigation.sections.SurveyReports');

  if (!survey) {
    const createAction = {
      label: t('surveys.builder.newTitle'),
      icon: 'plus',
      onPress: () => navigation.navigate('SurveyBuilder'),
    } as const;
    return (
      <Screen title={title} onRefresh={refreshReport}>
        <EmptyState
          icon="clipboard-list-outline"
          title={t('surveys.list.emptyTitle')}
          message={t(isAdmin ? 'surveys.list.emptyMessage' : 'surveys.report.noSurveysMessage')}
          action={isAdmin ? createAction : undefined}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} width="wide" onRefresh={refreshReport}>
      <SelectField
        label={t('surveys.survey')}
        options={surveys.map(({ id, title: label, active }) => ({
          value: id,
          label,
          description: active ? undefined : t('surveys.closed'),
        }))}
        value={survey.id}
        onChange={surveyId => navigation.setParams({ surveyId })}
        className="max-w-[480px]"
      />
      <ChipRow>
        <SelectChip
          label={t('accounts.fields.market')}
          emptyLabel={t('common.allMarkets')}
          options={marketOptions}
          value={marketId}
          onChange={setMarketId}
        />
        <DateRangeChip view={period} onChange={setPeriod} />
        <Chip
          icon="download"
          label={t('common.actions.export')}
          onPress={() => setIsExportOpen(true)}
        />
      </ChipRow>
      <QueryState query={{ ...query, data: query.currentData }} offlineIcon="chart-bar">
        {report => <ReportBody report={report} />}
      </QueryState>
      <ExportSheet
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
        title={t('surveys.report.export')}
        subtitle={survey.title}
        url={`/surveys/${survey.id}/export`}
        params={params}
        fileStem={t('surveys.report.fileStem')}
      />
    </Screen>
  );
}
