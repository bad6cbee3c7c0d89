import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useColors} from '../context/ThemeContext';
import {AppButton} from './AppButton';
import {AppText} from './AppText';

interface LoadingStateProps {
  title: string;
  message?: string;
  onCancel(): void;
}

export function LoadingState({
  title,
  message,
  onCancel,
}: LoadingStateProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.content}>
      <ActivityIndicator
        aria-label={title}
        size="large"
        color={colors.accent}
      />
      <View aria-live="polite" collapsable={false} style={styles.texts}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </View>
      <AppButton
        title={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: 16, paddingTop: 8},
  texts: {gap: 6},
});
