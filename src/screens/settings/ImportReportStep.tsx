import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {Chip} from '../../components/Chip';
import {IntroCard} from '../../components/IntroCard';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {SkippedEntry} from '../../domain/backup/parseEntries';
import type {ImportReport} from '../../state/backup/importThunks';
import {useAppSelector} from '../../state/hooks';
import type {RootNavigation} from '../../types/navigation';
import {ImportCountsCard} from './ImportCountsCard';
import {SkippedEntriesCard} from './SkippedEntriesCard';

interface ImportReportStepProps {
  report: ImportReport;
  skippedEntries: SkippedEntry[];
}

export function ImportReportStep({
  report,
  skippedEntries,
}: ImportReportStepProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const hasUnsavedChanges = useAppSelector(
    state => state.storageStatus.hasUnsavedChanges,
  );

  return (
    <ScrollScreen
      footer={
        <AppButton
          title={t('common.done')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Wallet'})}
        />
      }>
      {hasUnsavedChanges ? (
        <IntroCard
          icon="warning-amber"
          tone="warning"
          title={t('backup.import.unsaved')}
          message={t('backup.import.unsavedMessage')}
        />
      ) : (
        <IntroCard icon="check" tone="success" title={t('backup.import.done')}>
          {report.areRemindersDenied && (
            <Notice
              icon="notifications-off"
              color="warning"
              message={t('backup.import.remindersDenied')}>
              <Chip
                title={t('reminders.title')}
                variant="action"
                onPress={() => navigation.navigate('Reminders')}
              />
            </Notice>
          )}
        </IntroCard>
      )}
      <SkippedEntriesCard entries={skippedEntries} />
      <ImportCountsCard counts={report.counts} />
    </ScrollScreen>
  );
}
