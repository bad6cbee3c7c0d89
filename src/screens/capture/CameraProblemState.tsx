import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {useServices} from '../../context/ServicesContext';
import type {CameraProblem} from './useCamera';

const ICONS = {
  permissionDenied: 'lock-outline',
  noCamera: 'no-photography',
  cameraError: 'error-outline',
} as const;

interface CameraProblemStateProps {
  problem: CameraProblem;
  onRetry(): void;
}

export function CameraProblemState({
  problem,
  onRetry,
}: CameraProblemStateProps): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <ScrollView>
      <EmptyState
        icon={ICONS[problem]}
        title={t(`capture.${problem}.title`)}
        message={t(`capture.${problem}.message`)}>
        {problem === 'permissionDenied' && (
          <AppButton
            title={t('common.openSettings')}
            onPress={links.openAppSettings}
          />
        )}
        {problem === 'cameraError' && (
          <AppButton title={t('common.retry')} onPress={onRetry} />
        )}
      </EmptyState>
    </ScrollView>
  );
}
