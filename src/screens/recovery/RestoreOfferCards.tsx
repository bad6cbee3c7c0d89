import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {IntroCard} from '../../components/IntroCard';
import {Notice} from '../../components/Notice';
import {WalletFacts} from '../../components/WalletFacts';
import {formatDateTime} from '../../domain/dates';
import type {RestoreOffer} from '../../state/persistence/restoreOffer';
import {selectPhotoRefs} from '../../state/selectors';

interface RestoreOfferCardsProps {
  offer: RestoreOffer;
  onRestore(): void;
}

export function RestoreOfferCards({
  offer: {source, wallet, savedAt, unreferencedPhotoCount},
  onRestore,
}: RestoreOfferCardsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <IntroCard
        icon="settings-backup-restore"
        title={t(`recovery.restore.titles.${source}`)}
        message={
          savedAt === null
            ? undefined
            : t('recovery.restore.savedAt', {date: formatDateTime(savedAt)})
        }>
        {unreferencedPhotoCount > 0 && (
          <Notice
            icon="photo"
            message={t('recovery.restore.unreferencedPhotos', {
              count: unreferencedPhotoCount,
            })}
          />
        )}
        <AppButton
          title={t(`recovery.restore.buttons.${source}`)}
          onPress={onRestore}
        />
      </IntroCard>
      {source === 'snapshot' && (
        <WalletFacts
          receipts={wallet.receipts}
          storeCount={wallet.stores.length}
          photoCount={selectPhotoRefs(wallet).size}
        />
      )}
    </>
  );
}
