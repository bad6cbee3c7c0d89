import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {useColors} from '../../context/ThemeContext';
import {BUTTON_HEIGHT} from '../../theme/metrics';

interface InlineProgressProps {
  title: string;
  onCancel(): void;
}

/** A wait that leaves the rest of the screen usable. */
export function InlineProgress({
  title,
  onCancel,
}: InlineProgressProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText aria-live="polite" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      <Chip title={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
  title: {flexGrow: 1, flexBasis: 110},
});
