import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChoiceRow, Notice, Sheet, Text } from '../../components';
import { useIsOnline, useSubmission } from '../../hooks';
import type { ApiRequest } from '../../services/ApiClient';
import { ApiRequestError, toApiError } from '../../services/apiError';
import type { ExportFormat } from '../../services/generatedApi';
import { useFileDownload } from './useFileDownload';

const FORMATS: ExportFormat[] = ['xlsx', 'csv'];

interface ExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** An export route. It receives `params`, `format` and `language`. */
  url: string;
  params: ApiRequest['params'];
  /** The file's name without its date and extension. */
  fileStem: string;
  /** Fields above the choice of format. */
  children?: ReactNode;
}

/** A failed download has a status but no body. An export's only 422 is its row limit. */
function rethrowExportError(error: unknown): never {
  const apiError = toApiError(error);
  throw apiError.status === 422
    ? new ApiRequestError({ ...apiError, code: 'export_too_large' })
    : error;
}

export function ExportSheet({ url, params, fileStem, children, ...sheetProps }: ExportSheetProps) {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const downloadFile = useFileDownload();
  const { submit, isSubmitting, errorMessage } = useSubmission();
  const [format, setFormat] = useState<ExportFormat>('xlsx');

  async function saveExport() {
    const fileName = `${fileStem}-${moment().format('YYYY-MM-DD')}.${format}`;
    const query = { ...params, format, language: i18n.resolvedLanguage };
    await downloadFile(url, query, fileName).catch(rethrowExportError);
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label={t('imports.export.download')}
          icon="download"
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={() => submit(saveExport)}
          className="flex-1"
        />
      }
    >
      {children}
      <View role="radiogroup" aria-label={t('imports.export.format')} className="gap-2">
        <Text variant="label">{t('imports.export.format')}</Text>
        {FORMATS.map(option => (
          <ChoiceRow
            key={option}
            kind="radio"
            isOutlined
            label={t(`imports.export.formats.${option}.label`)}
            description={t(`imports.export.formats.${option}.description`)}
            isChecked={option === format}
            onPress={() => setFormat(option)}
          />
        ))}
      </View>
      {!isOnline && <Notice tone="warning" message={t('imports.export.offline')} />}
      {isOnline && !!errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
