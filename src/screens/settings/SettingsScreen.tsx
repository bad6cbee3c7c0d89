import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {version} from '../../../package.json';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {RootNavigation} from '../../types/navigation';
import {ReminderSettingsRow} from '../reminders/ReminderSettingsRow';
import {DeleteAllRow} from './DeleteAllRow';
import {PreferencesCard} from './PreferencesCard';

export function SettingsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();

  return (
    <ScrollScreen>
      <PreferencesCard />
      <ListCard>
        <ReminderSettingsRow />
        <ListRow
          icon="recycling"
          title={t('depositGuide.title')}
          hasChevron
          onPress={() => navigation.navigate('DepositGuide')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="file-upload"
          title={t('backup.exportTitle')}
          hasChevron
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon="file-download"
          title={t('backup.importTitle')}
          hasChevron
          onPress={() => navigation.navigate('ImportData')}
        />
        <DeleteAllRow />
      </ListCard>
      <ListCard>
        <ListRow
          icon="info-outline"
          title={t('about.title')}
          value={version}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
