import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type ImageStyle,
  type StyleProp,
} from 'react-native';

import {useServices} from '../context/ServicesContext';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface ReceiptPhotoProps {
  photoRef: string;
  style: StyleProp<ImageStyle>;
  /** Fills the frame, and shows a missing file as an icon without text. */
  isThumbnail?: boolean;
}

/** Shows a placeholder if the file is missing, as it is after a restore from Android's cloud backup. */
export function ReceiptPhoto({
  photoRef,
  style,
  isThumbnail = false,
}: ReceiptPhotoProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const {photoFiles} = useServices();
  const [missingPhotoRef, setMissingPhotoRef] = useState<string | null>(null);

  if (photoRef === missingPhotoRef) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('receipt.photo.missing')}
        style={[styles.placeholder, {backgroundColor: colors.input}, style]}>
        <Icon name="hide-image" color="secondaryText" />
        {!isThumbnail && (
          <AppText color="secondaryText" isCentered>
            {t('receipt.photo.missing')}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <Image
      accessible
      role="img"
      aria-label={t('receipt.photo.label')}
      source={{uri: photoFiles.getPhotoUri(photoRef)}}
      resizeMode={isThumbnail ? 'cover' : 'contain'}
      // Android otherwise decodes a local file at the view's size, which blurs it when zoomed.
      resizeMethod={isThumbnail ? 'resize' : 'none'}
      onError={() => setMissingPhotoRef(photoRef)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {alignItems: 'center', justifyContent: 'center', gap: 8},
});
