import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {Notice} from '../../components/Notice';
import {PageHints} from '../../components/PageHints';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionCard} from '../../components/SectionCard';
import {MAX_BACKUP_MEGABYTES} from '../../domain/backup/backupFormat';
import {ImportPreviewStep} from './ImportPreviewStep';
import {ImportReportStep} from './ImportReportStep';
import {useImport} from './useImport';

export function ImportDataScreen(): ReactNode {
  const {t} = useTranslation();
  const {state, chooseFile, confirmImport, cancelImport} = useImport();
  const chooseFileButton = (
    <AppButton
      title={t('backup.import.chooseFile')}
      icon="folder-open"
      onPress={chooseFile}
    />
  );

  switch (state.step) {
    case 'idle':
      return (
        <ScrollScreen>
          <EmptyState
            icon="file-download"
            title={t('backup.import.heading')}
            message={t('backup.import.message', {
              megabytes: MAX_BACKUP_MEGABYTES,
            })}>
            {chooseFileButton}
          </EmptyState>
          <PageHints>
            <Notice message={t('backup.import.mergeHint')} />
          </PageHints>
        </ScrollScreen>
      );
    case 'reading':
    case 'importing':
      return (
        <ScrollScreen>
          <SectionCard>
            <LoadingState
              title={t(`backup.import.${state.step}`)}
              onCancel={cancelImport}
            />
          </SectionCard>
        </ScrollScreen>
      );
    case 'preview':
      return (
        <ImportPreviewStep
          preview={state.preview}
          onConfirm={() => confirmImport(state.preview)}
          onCancel={cancelImport}
        />
      );
    case 'done':
      return (
        <ImportReportStep
          report={state.report}
          skippedEntries={state.preview.backup.skippedEntries}
        />
      );
    case 'failed':
      return (
        <ScrollScreen>
          <EmptyState
            icon="error-outline"
            title={t('backup.import.failed')}
            message={t(`backup.import.errors.${state.error.code}`, {
              megabytes: MAX_BACKUP_MEGABYTES,
              section: state.error.section,
            })}>
            {chooseFileButton}
          </EmptyState>
        </ScrollScreen>
      );
  }
}
