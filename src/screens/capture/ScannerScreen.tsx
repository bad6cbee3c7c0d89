import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {useServices} from '../../context/ServicesContext';
import type {RootScreenProps} from '../../types/navigation';
import {CameraLayout} from './CameraLayout';
import {ScanBatchSummary} from './ScanBatchSummary';
import {useCamera} from './useCamera';
import {useCodeScanner} from './useCodeScanner';
import {Viewfinder} from './Viewfinder';

const ZOOM_FACTORS = [1, 2, 3];
const TROUBLE_HINT_DELAY_MS = 7000;

export function ScannerScreen({
  navigation,
  route,
}: RootScreenProps<'Scanner'>): ReactNode {
  const {t} = useTranslation();
  const {ScannerView} = useServices().camera;
  const camera = useCamera();
  const [zoomFactor, setZoomFactor] = useState(1);
  const [isTroubleHintDue, setIsTroubleHintDue] = useState(false);
  const batch = route.params?.batch;
  const aimHint = batch ? t('capture.nextReceiptHint') : t('capture.aimHint');

  const handleTakePhoto = (): void =>
    navigation.navigate('PhotoCapture', {target: 'newReceipt', batch});
  const handleFrame = useCodeScanner({
    onAccept: receiptCode =>
      navigation.navigate('ReceiptForm', {
        origin: {kind: 'scan', receiptCode},
        batch,
      }),
    onTakePhoto: handleTakePhoto,
  });

  useFocusEffect(
    useCallback(() => {
      setIsTroubleHintDue(false);
      const timer = setTimeout(
        () => setIsTroubleHintDue(true),
        TROUBLE_HINT_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, []),
  );

  return (
    <CameraLayout
      title={t('wallet.scanCode')}
      camera={camera}
      cameraView={
        camera.viewProps && (
          <ScannerView
            {...camera.viewProps}
            zoomFactor={zoomFactor}
            onFrame={handleFrame}
          />
        )
      }
      buttons={
        <ButtonRow>
          <AppButton
            title={t('wallet.photo')}
            icon="photo-camera"
            variant="neutral"
            onPress={handleTakePhoto}
          />
          <AppButton
            title={t('wallet.enterManually')}
            icon="keyboard"
            variant="neutral"
            onPress={() =>
              navigation.navigate('ReceiptForm', {
                origin: {kind: 'manual'},
                batch,
              })
            }
          />
        </ButtonRow>
      }>
      <Viewfinder
        shape="code"
        hint={isTroubleHintDue ? t('capture.troubleHint') : aimHint}
      />
      <View style={styles.controls}>
        <ChipRow isCentered>
          {ZOOM_FACTORS.map(factor => (
            <Chip
              key={factor}
              title={`${factor}×`}
              label={t('capture.zoom', {factor})}
              role="radio"
              variant="onCamera"
              isSelected={factor === zoomFactor}
              onPress={() => setZoomFactor(factor)}
            />
          ))}
        </ChipRow>
        {batch && <ScanBatchSummary batch={batch} />}
      </View>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  controls: {alignItems: 'center', gap: 16, padding: 12},
});
