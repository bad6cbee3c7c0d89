import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {SectionCard} from '../../components/SectionCard';
import type {RecognitionOutcome} from './useRecognition';

const APPEARANCES = {
  recognized: {icon: 'check-circle', color: 'success'},
  uncertain: {icon: 'warning-amber', color: 'warning'},
  failed: {icon: 'error-outline', color: 'error'},
  offline: {icon: 'cloud-off', color: 'warning'},
  cancelled: {icon: 'info-outline', color: 'accent'},
} as const;

interface RecognitionNoticeProps {
  outcome: RecognitionOutcome;
  onRetry(): void;
  onRecognizeLater?(): void;
}

export function RecognitionNotice({
  outcome,
  onRetry,
  onRecognizeLater,
}: RecognitionNoticeProps): ReactNode {
  const {t} = useTranslation();
  const hasResult = outcome === 'recognized' || outcome === 'uncertain';
  return (
    <SectionCard>
      <Notice
        {...APPEARANCES[outcome]}
        title={t(`receiptForm.recognition.${outcome}.title`)}
        message={t(`receiptForm.recognition.${outcome}.message`)}>
        {!hasResult && (
          <>
            {onRecognizeLater && (
              <Chip
                title={t('receiptForm.recognition.later')}
                icon="schedule"
                variant="action"
                onPress={onRecognizeLater}
              />
            )}
            <Chip title={t('common.retry')} icon="refresh" onPress={onRetry} />
          </>
        )}
      </Notice>
    </SectionCard>
  );
}
