import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {AppButton} from '../../components/AppButton';
import {SheetContent} from '../../components/dialogs/SheetContent';
import {ListRow} from '../../components/ListRow';
import {useColors} from '../../context/ThemeContext';
import type {RootScreenProps} from '../../types/navigation';

export function AddSheetScreen({
  navigation,
}: RootScreenProps<'AddSheet'>): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.screen, {backgroundColor: colors.scrim}]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={navigation.goBack}
        style={StyleSheet.absoluteFill}
      />
      <SheetContent
        title={t('wallet.addReceipt')}
        onDismiss={navigation.goBack}
        buttons={
          <AppButton
            title={t('common.cancel')}
            variant="text"
            onPress={navigation.goBack}
          />
        }>
        <ListRow
          icon="qr-code-scanner"
          title={t('wallet.scanCode')}
          hasChevron
          onPress={() => navigation.replace('Scanner')}
        />
        <ListRow
          icon="photo-camera"
          title={t('wallet.photographReceipt')}
          hasChevron
          onPress={() =>
            navigation.replace('PhotoCapture', {target: 'newReceipt'})
          }
        />
        <ListRow
          icon="keyboard"
          title={t('wallet.enterManually')}
          hasChevron
          onPress={() =>
            navigation.replace('ReceiptForm', {origin: {kind: 'manual'}})
          }
        />
      </SheetContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'flex-end'},
});
