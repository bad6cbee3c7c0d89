import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {AlertText} from '../../components/AlertText';
import {Chip} from '../../components/Chip';
import {useColors} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {writeRetryRequested} from '../../state/persistence/storageStatusSlice';
import {CARD_MARGIN} from '../../theme/metrics';

interface WriteFailureBoundaryProps {
  children: ReactNode;
}

/** Shows a banner below `children` for as long as a change could not be written. */
export function WriteFailureBoundary({
  children,
}: WriteFailureBoundaryProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const hasUnsavedChanges = useAppSelector(
    state => state.storageStatus.hasUnsavedChanges,
  );
  const contentInsets = useMemo(
    () => (hasUnsavedChanges ? {...insets, bottom: 0} : insets),
    [hasUnsavedChanges, insets],
  );

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
      {hasUnsavedChanges && (
        <View
          style={[
            styles.banner,
            {
              backgroundColor: colors.errorFill,
              paddingBottom: insets.bottom + CARD_MARGIN,
            },
          ]}>
          <AlertText
            message={t('recovery.writeFailed')}
            color="onFill"
            style={styles.message}
          />
          <Chip
            title={t('common.retry')}
            variant="onFill"
            onPress={() => dispatch(writeRetryRequested())}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    padding: CARD_MARGIN,
  },
  message: {flexGrow: 1, flexBasis: 180},
});
