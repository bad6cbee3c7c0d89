import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {useShowDialog} from '../../components/dialogs/DialogProvider';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ReceiptPhoto} from '../../components/ReceiptPhoto';
import {Touchable} from '../../components/Touchable';
import {formatDateTime} from '../../domain/dates';
import {useAppDispatch} from '../../state/hooks';
import {pendingPhotoDeleted} from '../../state/pendingPhotosSlice';
import {CARD_PADDING, INPUT_RADIUS} from '../../theme/metrics';
import type {RootNavigation} from '../../types/navigation';
import type {PendingPhoto} from '../../types/receipt';

interface PendingPhotoRowProps {
  pendingPhoto: PendingPhoto;
}

export function PendingPhotoRow({
  pendingPhoto: {id, photoRef, createdAt},
}: PendingPhotoRowProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const date = formatDateTime(createdAt);

  function handleRecognize(): void {
    navigation.navigate('ReceiptForm', {
      origin: {kind: 'photo', photoRef, pendingPhotoId: id, isNewPhoto: false},
    });
  }

  function handleDelete(): void {
    showDialog({
      title: t('wallet.pendingPhotos.deleteTitle'),
      message: t('wallet.pendingPhotos.deleteMessage'),
      buttons: [
        {
          title: t('common.delete'),
          variant: 'destructive',
          onPress: () => dispatch(pendingPhotoDeleted(id)),
        },
      ],
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('wallet.pendingPhotos.recognize', {date})}
        onPress={handleRecognize}
        style={styles.content}>
        <ReceiptPhoto photoRef={photoRef} isThumbnail style={styles.photo} />
        <AppText variant="bodyMedium" style={styles.date}>
          {date}
        </AppText>
        <Icon name="document-scanner" />
      </Touchable>
      <IconButton
        icon="delete-outline"
        label={t('wallet.pendingPhotos.delete', {date})}
        color="secondaryText"
        onPress={handleDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 4},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: CARD_PADDING,
    paddingVertical: 10,
  },
  photo: {width: 40, height: 40, borderRadius: INPUT_RADIUS},
  date: {flex: 1},
});
