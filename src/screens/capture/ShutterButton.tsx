import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Touchable} from '../../components/Touchable';
import {useColors} from '../../context/ThemeContext';

interface ShutterButtonProps {
  isBusy: boolean;
  onPress(): void;
}

export function ShutterButton({
  isBusy,
  onPress,
}: ShutterButtonProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      aria-label={t('capture.photo.take')}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.ring, {borderColor: colors.onFill}]}>
      <View style={[styles.disc, {backgroundColor: colors.onFill}]}>
        {isBusy && <ActivityIndicator color={colors.primary} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 3,
    padding: 4,
    marginBottom: 4,
  },
  disc: {
    flex: 1,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
