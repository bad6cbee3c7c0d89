import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {useShowDialog} from '../../components/dialogs/DialogProvider';
import {Icon} from '../../components/Icon';
import {ReceiptPhoto} from '../../components/ReceiptPhoto';
import {Touchable} from '../../components/Touchable';
import {useColors} from '../../context/ThemeContext';
import {INPUT_RADIUS} from '../../theme/metrics';
import type {RootNavigation} from '../../types/navigation';
import {useReceiptField} from './useReceiptField';

const TILE_SIZE = 72;

interface PhotoTileProps {
  captureTarget: 'retake' | 'attachment';
  onRecognize(photoRef: string): void;
}

export function PhotoTile({
  captureTarget,
  onRecognize,
}: PhotoTileProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<RootNavigation>();
  const showDialog = useShowDialog();
  const {value: photoRef, onChange} = useReceiptField('photoRef');

  const handleCapture = (): void =>
    navigation.navigate('PhotoCapture', {target: captureTarget});

  if (photoRef === null) {
    return (
      <Touchable
        aria-label={t('receiptForm.photo.add')}
        onPress={handleCapture}
        style={[styles.emptyTile, {borderColor: colors.accent}]}>
        <Icon name="add-a-photo" />
        <AppText variant="badge" color="accent">
          {t('wallet.photo')}
        </AppText>
      </Touchable>
    );
  }

  const handleShowOptions = (): void =>
    showDialog({
      title: t('receipt.photo.label'),
      items: [
        {
          icon: 'zoom-in',
          title: t('receipt.photo.show'),
          onPress: () => navigation.navigate('PhotoViewer', {photoRef}),
        },
        {
          icon: 'document-scanner',
          title: t('receiptForm.photo.read'),
          value: t('capture.crop.privacy'),
          onPress: () => onRecognize(photoRef),
        },
        {
          icon: 'photo-camera',
          title: t('receiptForm.photo.replace'),
          onPress: handleCapture,
        },
        {
          icon: 'delete-outline',
          title: t('receiptForm.photo.remove'),
          isDestructive: true,
          onPress: () => onChange(null),
        },
      ],
    });

  return (
    <Touchable
      aria-label={t('receiptForm.photo.options')}
      onPress={handleShowOptions}>
      <ReceiptPhoto photoRef={photoRef} isThumbnail style={styles.photo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  emptyTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    borderRadius: INPUT_RADIUS,
    borderWidth: 1,
    borderStyle: 'dashed',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  photo: {width: TILE_SIZE, height: TILE_SIZE, borderRadius: INPUT_RADIUS},
});
