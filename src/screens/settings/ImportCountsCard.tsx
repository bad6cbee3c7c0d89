import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FactRow} from '../../components/FactRow';
import {ListCard} from '../../components/ListCard';
import type {ImportCounts} from '../../domain/backup/mergeBackup';

const COUNT_NAMES = [
  'newReceipts',
  'updatedReceipts',
  'unchangedReceipts',
  'newStores',
  'newPhotos',
] as const;

interface ImportCountsCardProps {
  counts: ImportCounts;
}

export function ImportCountsCard({counts}: ImportCountsCardProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ListCard>
      {COUNT_NAMES.map(name => (
        <FactRow
          key={name}
          label={t(`backup.import.counts.${name}`)}
          value={String(counts[name])}
        />
      ))}
    </ListCard>
  );
}
