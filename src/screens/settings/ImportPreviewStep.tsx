import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {IntroCard} from '../../components/IntroCard';
import {Notice} from '../../components/Notice';
import {PageHints} from '../../components/PageHints';
import {ScrollScreen} from '../../components/ScrollScreen';
import {hasChanges} from '../../domain/backup/mergeBackup';
import {formatDateTime} from '../../domain/dates';
import type {ImportPreview} from '../../state/backup/importThunks';
import {ImportCountsCard} from './ImportCountsCard';
import {SkippedEntriesCard} from './SkippedEntriesCard';

interface ImportPreviewStepProps {
  preview: ImportPreview;
  onConfirm(): void;
  onCancel(): void;
}

export function ImportPreviewStep({
  preview,
  onConfirm,
  onCancel,
}: ImportPreviewStepProps): ReactNode {
  const {t} = useTranslation();
  const {exportedAt, skippedEntries} = preview.backup;
  const canImport = hasChanges(preview);

  return (
    <ScrollScreen
      footer={
        <ButtonRow>
          <AppButton
            title={t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
          <AppButton
            title={t('backup.import.confirm')}
            isDisabled={!canImport}
            onPress={onConfirm}
          />
        </ButtonRow>
      }>
      <IntroCard
        icon="description"
        title={t(`backup.import.${canImport ? 'ready' : 'nothingNew'}`)}
        message={
          exportedAt === null
            ? undefined
            : t('backup.import.exportedAt', {date: formatDateTime(exportedAt)})
        }
      />
      <SkippedEntriesCard entries={skippedEntries} />
      <ImportCountsCard counts={preview.counts} />
      <PageHints>
        <Notice
          icon="settings"
          message={
            preview.includesSettings
              ? t('backup.import.settingsIncluded')
              : t('backup.import.settingsKept')
          }
        />
      </PageHints>
    </ScrollScreen>
  );
}
