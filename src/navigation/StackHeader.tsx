import type {NativeStackHeaderProps} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../components/AppText';
import {IconButton} from '../components/IconButton';
import {useColors} from '../context/ThemeContext';
import {LIMITED_FONT_SCALE} from '../theme/typography';

/** The blue header of a pushed screen. The native one names its back button in the device's language, not the app's. */
export function StackHeader({
  navigation,
  options,
}: NativeStackHeaderProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={{backgroundColor: colors.balanceCard, paddingTop: insets.top}}>
      <View style={styles.bar}>
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          color="onFill"
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="heading"
          color="onFill"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.title}>
          {options.title}
        </AppText>
        {options.headerRight?.({})}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: 6, padding: 4},
  title: {flex: 1},
});
