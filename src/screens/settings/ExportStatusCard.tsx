import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IntroCard} from '../../components/IntroCard';
import {LoadingState} from '../../components/LoadingState';
import {Notice} from '../../components/Notice';
import {SectionCard} from '../../components/SectionCard';
import {MAX_BACKUP_MEGABYTES} from '../../domain/backup/backupFormat';
import type {ExportState} from './useExport';

interface ExportStatusCardProps {
  state: ExportState;
  onCancel(): void;
}

export function ExportStatusCard({
  state,
  onCancel,
}: ExportStatusCardProps): ReactNode {
  const {t} = useTranslation();

  switch (state.step) {
    case 'idle':
      return (
        <IntroCard
          icon="file-upload"
          title={t('backup.export.heading')}
          message={t('backup.export.message')}
        />
      );
    case 'preparing':
      return (
        <SectionCard>
          <LoadingState
            title={t('backup.export.preparing')}
            onCancel={onCancel}
          />
        </SectionCard>
      );
    case 'failed':
      return (
        <IntroCard
          icon="error-outline"
          tone="warning"
          title={t('backup.export.failed')}
          message={t('backup.export.failedMessage')}
        />
      );
    case 'saved':
      const {receiptCount, photoCount, missingPhotoCount, excessPhotoCount} =
        state.report;
      return (
        <IntroCard
          icon="check"
          tone="success"
          title={t('backup.export.saved')}
          message={t('backup.export.savedMessage', {
            receipts: t('common.receiptCount', {count: receiptCount}),
            photos: t('backup.photoCount', {count: photoCount}),
          })}>
          {missingPhotoCount > 0 && (
            <Notice
              icon="warning-amber"
              color="warning"
              message={t('backup.export.missingPhotos', {
                count: missingPhotoCount,
              })}
            />
          )}
          {excessPhotoCount > 0 && (
            <Notice
              icon="warning-amber"
              color="warning"
              message={t('backup.export.excessPhotos', {
                count: excessPhotoCount,
                megabytes: MAX_BACKUP_MEGABYTES,
              })}
            />
          )}
        </IntroCard>
      );
  }
}
