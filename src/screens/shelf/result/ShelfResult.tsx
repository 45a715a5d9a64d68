import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Screen, Text, useDiscardGuard } from '../../../components';
import { useRemoteFile } from '../../../features/downloads/useRemoteFile';
import { getPhotoFile } from '../../../features/photos/photoFiles';
import { setBrandFacings } from '../../../features/shelf/corrections';
import { listFacings } from '../../../features/shelf/facings';
import { computeShareChange } from '../../../features/shelf/history';
import { getBrand, needsCheck, type BrandShare } from '../../../features/shelf/shares';
import { UNKNOWN_BRAND, type Detection, type ShelfPhoto } from '../../../features/shelf/types';
import { getShelfPhotoSource, restartAnalysis } from '../../../features/shelf/writes';
import { useCurrentUser, useEnqueueWrite, useRecord } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { hasAccess } from '../../../navigation';
import { ShareCard } from '../ShareCard';
import { useBrandStyles } from '../useBrandStyles';
import { useAccountPhotos, usePhotoStatus } from '../useShelfPhotos';
import { AnalysisState } from './AnalysisState';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { BrandRow } from './BrandRow';
import { ResultActions } from './ResultActions';
import { ResultFooter } from './ResultFooter';
import { ResultLayout } from './ResultLayout';
import { ReviewSheet, type Review } from './ReviewSheet';
import { useShelfEditor } from './useShelfEditor';

const DEFAULT_ASPECT_RATIO = 3 / 2;

function PhotoCaption({ photo }: { photo: ShelfPhoto }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const account = useRecord('accounts', photo.accountId);
  const parts = [
    account?.name,
    t(`shelf.sections.${photo.section}`),
    formatDateTime(photo.takenAt),
  ];
  return (
    <Text variant="caption" className="text-center">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function ShelfResult({ photo }: { photo: ShelfPhoto }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const enqueueWrite = useEnqueueWrite();
  const status = usePhotoStatus(photo);
  const editor = useShelfEditor(photo);
  const { catalog, detections, summary, brands } = editor;
  const brandStyles = useBrandStyles(editor.brandOrder);
  const { photos } = useAccountPhotos(photo.accountId);
  const { uri } = useRemoteFile(getPhotoFile(getShelfPhotoSource(photo.id), 'full'), false);
  const [review, setReview] = useState<Review>();
  useDiscardGuard(editor.isDirty, editor.discardEdits);

  const isPermitted = photo.userId === user.id || hasAccess(user, 'managers');
  const hasEnded = status === 'done' || status === 'failed';
  const canEdit = isPermitted && hasEnded;
  const aspectRatio = photo.width > 0 ? photo.width / photo.height : DEFAULT_ASPECT_RATIO;

  function reviewRuns(runs: Detection[]) {
    const brand = getBrand(runs[0], catalog);
    const facings = listFacings(runs);
    // Unknown runs can be different products, so only the first starts selected.
    const initialSelection =
      brand === UNKNOWN_BRAND ? listFacings([facings[0].detection]) : facings;
    setReview({ brand, facings, initialSelection });
  }

  function reviewUncertainRuns() {
    const runs = brands.find(brand => brand.needsCheck)?.detections.filter(needsCheck) ?? [];
    if (listFacings(runs).length > 0) reviewRuns(runs);
  }

  function renderBrand(brandShare: BrandShare) {
    const runs = brandShare.detections;
    return (
      <BrandRow
        key={brandShare.brand}
        brandShare={brandShare}
        brandStyles={brandStyles}
        onChangeFacings={
          canEdit ? total => editor.addEdits(setBrandFacings(runs, total)) : undefined
        }
        onPress={canEdit && listFacings(runs).length > 0 ? () => reviewRuns(runs) : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('shelf.result.title')}
      width="wide"
      isScrollable={false}
      actions={isPermitted && <ResultActions photo={photo} editor={editor} />}
      footer={isPermitted && <ResultFooter editor={editor} canEdit={canEdit} />}
    >
      <ResultLayout
        aspectRatio={aspectRatio}
        photo={
          <AnnotatedPhoto
            photo={photo}
            uri={uri}
            facings={hasEnded ? listFacings(detections) : []}
            getColor={detection => brandStyles.getBoxColor(getBrand(detection, catalog))}
            onPressFacing={canEdit ? facing => reviewRuns([facing.detection]) : undefined}
          />
        }
      >
        {hasEnded && brands.length > 0 ? (
          <>
            <ShareCard
              testID="our-share"
              summary={summary}
              brands={brands}
              brandStyles={brandStyles}
              change={computeShareChange({ ...photo, detections }, photos, catalog)}
              onCheck={canEdit ? reviewUncertainRuns : undefined}
            />
            <RowGroup>{brands.map(renderBrand)}</RowGroup>
            {canEdit && listFacings(detections).length > 0 && (
              <Text variant="secondary" className="text-center">
                {t('shelf.result.hint')}
              </Text>
            )}
          </>
        ) : (
          <AnalysisState
            photoId={photo.id}
            status={status}
            onRetry={canEdit ? () => enqueueWrite(restartAnalysis(photo.id)) : undefined}
          />
        )}
        <PhotoCaption photo={photo} />
      </ResultLayout>
      {review && (
        <ReviewSheet
          review={review}
          editor={editor}
          source={{ uri, aspectRatio }}
          onClose={() => setReview(undefined)}
        />
      )}
    </Screen>
  );
}
