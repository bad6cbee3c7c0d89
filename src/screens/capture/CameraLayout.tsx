import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DarkScreen} from '../../components/DarkScreen';
import {IconButton} from '../../components/IconButton';
import {TopBar} from '../../components/TopBar';
import {CARD_MARGIN} from '../../theme/metrics';
import {CameraProblemState} from './CameraProblemState';
import type {CameraState} from './useCamera';

interface CameraLayoutProps {
  title: string;
  camera: CameraState;
  cameraView: ReactNode;
  /** Drawn over a working camera. */
  children: ReactNode;
  /** The other ways to add the receipt, which stay available when the camera is not. */
  buttons: ReactNode;
}

export function CameraLayout({
  title,
  camera,
  cameraView,
  children,
  buttons,
}: CameraLayoutProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTorchOn = camera.viewProps?.isTorchOn ?? false;

  return (
    <DarkScreen background={cameraView}>
      <View style={styles.bar}>
        <TopBar title={title} color="onFill" onClose={navigation.goBack}>
          {camera.hasTorch && (
            <IconButton
              icon="flashlight-on"
              label={t('capture.torch')}
              color="onFill"
              background={isTorchOn ? 'primary' : 'neutralFill'}
              isChecked={isTorchOn}
              onPress={camera.toggleTorch}
            />
          )}
        </TopBar>
      </View>
      <View style={styles.content}>
        {camera.problem !== null && (
          <CameraProblemState
            problem={camera.problem}
            onRetry={camera.restartCamera}
          />
        )}
        {camera.viewProps !== null && children}
      </View>
      <View style={styles.buttons}>{buttons}</View>
    </DarkScreen>
  );
}

// The bar is raised above the viewfinder's dimming, which extends beyond the content.
const styles = StyleSheet.create({
  bar: {zIndex: 1, padding: 8},
  content: {flex: 1, pointerEvents: 'box-none'},
  buttons: {padding: CARD_MARGIN},
});
