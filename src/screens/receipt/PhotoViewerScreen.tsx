import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {DarkScreen} from '../../components/DarkScreen';
import {TopBar} from '../../components/TopBar';
import {useLayoutSize} from '../../components/useLayoutSize';
import {ZoomablePhoto} from '../../components/ZoomablePhoto';
import type {RootScreenProps} from '../../types/navigation';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize({width, height: width});

  return (
    <DarkScreen>
      <TopBar
        title={t('receipt.photo.label')}
        color="onFill"
        onClose={navigation.goBack}
      />
      <View onLayout={handleLayout} style={styles.viewport}>
        <ZoomablePhoto photoRef={route.params.photoRef} size={size} />
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
});
