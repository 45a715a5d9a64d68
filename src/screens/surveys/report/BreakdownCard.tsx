import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarList, Button, Card, IconTile, Tag, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import type {
  NumberSummary,
  QuestionBreakdown,
  RecentAnswer,
} from '../../../services/generatedApi';
import { EvidenceThumbnail } from '../../photos';
import { QUESTION_ICONS } from '../questionIcons';

const SUMMARY_NAMES = ['minimum', 'median', 'mean', 'maximum'] as const;
const TEXT_PAGE_SIZE = 4;
const PHOTO_PAGE_SIZE = 6;

interface BreakdownProps {
  breakdown: QuestionBreakdown;
}

/** A share is of the responses that answered, so multiple-choice shares can pass 100% together. */
function OptionBars({ breakdown: { optionCounts, answerCount } }: BreakdownProps) {
  const { formatNumber, formatPercent } = useFormatters();
  const items = optionCounts.map(({ option, count }) => ({
    label: option,
    value: count,
    formattedValue: `${formatNumber(count)} · ${formatPercent(count / answerCount)}`,
  }));
  return <BarList items={items} maxValue={answerCount} />;
}

function NumberFigures({ summary }: { summary: NumberSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View className="flex-row flex-wrap gap-2">
      {SUMMARY_NAMES.map(name => (
        <View key={name} className="min-w-[45%] flex-1 rounded-field bg-background px-3 py-2.5">
          <Text variant="label">{t(`surveys.report.summary.${name}`)}</Text>
          <Text variant="title">{formatNumber(summary[name], 2)}</Text>
        </View>
      ))}
    </View>
  );
}

function TextList({ answers }: { answers: RecentAnswer[] }) {
  const { formatDate } = useFormatters();
  return answers.map(({ responseId, value, accountName, submittedAt }) => (
    <View key={responseId} className="gap-0.5 rounded-field bg-background px-3 py-2.5">
      <Text selectable>{value}</Text>
      <Text variant="caption">{`${accountName} · ${formatDate(submittedAt)}`}</Text>
    </View>
  ));
}

function PhotoGrid({ answers }: { answers: RecentAnswer[] }) {
  const { formatDate } = useFormatters();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {answers.map(({ responseId, value, accountName, submittedAt }) => (
        <View key={responseId} className="w-1/3 gap-1 p-1">
          <EvidenceThumbnail
            photoId={value}
            label={`${accountName}, ${formatDate(submittedAt)}`}
            className="aspect-[4/3] w-full rounded-field"
          />
          <Text variant="caption" numberOfLines={1}>
            {accountName}
          </Text>
        </View>
      ))}
    </View>
  );
}

function RecentAnswers({ breakdown: { question, recentAnswers, answerCount } }: BreakdownProps) {
  const { t } = useTranslation();
  const isPhoto = question.type === 'photo';
  const AnswerList = isPhoto ? PhotoGrid : TextList;
  const pageSize = isPhoto ? PHOTO_PAGE_SIZE : TEXT_PAGE_SIZE;
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const hasMore = visibleCount < recentAnswers.length;
  return (
    <>
      <AnswerList answers={recentAnswers.slice(0, visibleCount)} />
      {hasMore && (
        <Button
          variant="text"
          label={t('surveys.report.showMore')}
          onPress={() => setVisibleCount(visibleCount + 2 * pageSize)}
          className="-my-2"
        />
      )}
      {!hasMore && recentAnswers.length < answerCount && (
        <Text variant="secondary">
          {t('surveys.report.latestOnly', { shownCount: recentAnswers.length })}
        </Text>
      )}
    </>
  );
}

export function BreakdownCard({ breakdown }: BreakdownProps) {
  const { question, answerCount, isRemoved, optionCounts, numberSummary, recentAnswers } =
    breakdown;
  const { t } = useTranslation();
  const answers = t('surveys.report.answerCount', { count: answerCount });
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={QUESTION_ICONS[question.type]} />
        <View className="flex-1">
          <Text role="heading" variant="bodyStrong">
            {question.text}
          </Text>
          <Text variant="secondary">{`${t(`surveys.types.${question.type}`)} · ${answers}`}</Text>
        </View>
      </View>
      {isRemoved && <Tag label={t('surveys.report.removed')} />}
      {optionCounts.length > 0 && <OptionBars breakdown={breakdown} />}
      {numberSummary && <NumberFigures summary={numberSummary} />}
      {recentAnswers.length > 0 && <RecentAnswers breakdown={breakdown} />}
    </Card>
  );
}
