import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {LIMITED_FONT_SCALE} from '../../theme/typography';

/** The attribution that the license of the place and route data requires. */
export function OpenStreetMapCredit(): ReactNode {
  const {t} = useTranslation();
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={styles.credit}>
      {t('map.credit')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: {textAlign: 'right'},
});
