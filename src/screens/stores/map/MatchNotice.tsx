import type {Place} from '@bonparat/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/Chip';
import {useWalletFullDialog} from '../../../components/dialogs/useWalletFullDialog';
import {Notice} from '../../../components/Notice';
import {getPlaceLocation, getShopName} from '../../../domain/storeLocation';
import {useAppDispatch} from '../../../state/hooks';
import {saveStore} from '../../../state/storeThunks';
import type {Store} from '../../../types/store';
import {joinParts} from '../../../utils/joinParts';

interface MatchNoticeProps {
  store: Store;
  place: Place;
  onEditStore(): void;
}

/** Names the place that a typed address resolved to. Search tolerates typos, so only the shopper can confirm it. */
export function MatchNotice({
  store,
  place,
  onEditStore,
}: MatchNoticeProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showWalletFullDialog = useWalletFullDialog();

  function handleConfirm(): void {
    const content = {...store, ...getPlaceLocation(place)};
    if (!dispatch(saveStore(content, store.id))) {
      showWalletFullDialog();
    }
  }

  return (
    <Notice
      icon="not-listed-location"
      color="warning"
      title={t('map.match.title')}
      message={t('map.match.message', {
        place: joinParts([getShopName(place), place.address], ', '),
      })}>
      <Chip
        title={t('map.match.confirm')}
        variant="action"
        onPress={handleConfirm}
      />
      <Chip title={t('map.match.change')} onPress={onEditStore} />
    </Notice>
  );
}
