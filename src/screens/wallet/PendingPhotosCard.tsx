import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/ListCard';
import {useAppSelector} from '../../state/hooks';
import {CARD_PADDING} from '../../theme/metrics';
import {PendingPhotoRow} from './PendingPhotoRow';

export function PendingPhotosCard(): ReactNode {
  const {t} = useTranslation();
  const pendingPhotos = useAppSelector(state => state.pendingPhotos);

  if (pendingPhotos.length === 0) {
    return null;
  }
  return (
    <ListCard>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {t('wallet.pendingPhotos.title')}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {t('wallet.pendingPhotos.hint')}
        </AppText>
      </View>
      {pendingPhotos.map(pendingPhoto => (
        <PendingPhotoRow key={pendingPhoto.id} pendingPhoto={pendingPhoto} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: CARD_PADDING, paddingVertical: 12},
});
