import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {LoadingState} from '../../components/LoadingState';
import {ReceiptPhoto} from '../../components/ReceiptPhoto';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionCard} from '../../components/SectionCard';

interface RecognitionProgressProps {
  photoRef: string;
  onCancel(): void;
}

export function RecognitionProgress({
  photoRef,
  onCancel,
}: RecognitionProgressProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ScrollScreen>
      <SectionCard>
        <ReceiptPhoto photoRef={photoRef} style={styles.photo} />
        <LoadingState
          title={t('capture.recognition.title')}
          message={t('capture.recognition.message')}
          onCancel={onCancel}
        />
      </SectionCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  photo: {height: 240},
});
