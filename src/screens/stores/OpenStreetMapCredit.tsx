import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';

/** The attribution that the license of the place and route data requires. */
export function OpenStreetMapCredit(): ReactNode {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" color="secondaryText" style={styles.credit}>
      {t('map.credit')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  credit: {textAlign: 'right'},
});
