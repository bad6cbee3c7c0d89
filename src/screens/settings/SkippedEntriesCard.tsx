import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {SectionCard} from '../../components/SectionCard';
import type {SkippedEntry} from '../../domain/backup/parseEntries';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 50;

interface SkippedEntriesCardProps {
  entries: SkippedEntry[];
}

export function SkippedEntriesCard({
  entries,
}: SkippedEntriesCardProps): ReactNode {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (entries.length === 0) {
    return null;
  }
  return (
    <SectionCard>
      <AppText role="heading" variant="title" color="warning">
        {t('backup.skipped.title', {count: entries.length})}
      </AppText>
      {entries.slice(0, rowCount).map(({section, index, cause, ...values}) => (
        <View key={`${section}-${index}`} accessible>
          <AppText variant="bodyMedium">
            {t(`backup.skipped.sections.${section}`, {number: index + 1})}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {t(`backup.skipped.causes.${cause}`, values)}
          </AppText>
        </View>
      ))}
      {rowCount < entries.length && (
        <AppButton
          title={t('backup.skipped.showMore')}
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </SectionCard>
  );
}
