import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useColors} from '../../context/ThemeContext';
import {StandaloneScreen} from './StandaloneScreen';

export function LaunchScreen(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <StandaloneScreen>
      <ActivityIndicator
        aria-label={t('recovery.loading')}
        size="large"
        color={colors.accent}
      />
    </StandaloneScreen>
  );
}
