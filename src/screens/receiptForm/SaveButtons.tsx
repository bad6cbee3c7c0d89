import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppButton} from '../../components/AppButton';
import {DoubleTapGuard} from '../../components/DoubleTapGuard';

// The title wraps before the row does, because the keyboard leaves little height for a second row.
const SCAN_NEXT_MIN_WIDTH = 140;

interface SaveButtonsProps {
  isDisabled: boolean;
  onSave(): void;
  onSaveAndScanNext?(): void;
}

export function SaveButtons({
  isDisabled,
  onSave,
  onSaveAndScanNext,
}: SaveButtonsProps): ReactNode {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const isFocused = useIsFocused();

  // The store form and the crop screen return here from a button in the same position.
  return (
    <DoubleTapGuard contentKey={String(isFocused)} style={styles.row}>
      {onSaveAndScanNext && (
        <View
          style={[
            styles.scanNext,
            {flexBasis: SCAN_NEXT_MIN_WIDTH * fontScale},
          ]}>
          <AppButton
            title={t('receiptForm.saveAndScanNext')}
            variant="secondary"
            isDisabled={isDisabled}
            onPress={onSaveAndScanNext}
          />
        </View>
      )}
      <View style={styles.save}>
        <AppButton
          title={t('common.save')}
          isDisabled={isDisabled}
          onPress={onSave}
        />
      </View>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  scanNext: {flexGrow: 3, flexShrink: 1},
  save: {flexGrow: 2},
});
