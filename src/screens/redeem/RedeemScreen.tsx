import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon} from '../../components/Icon';
import {hideToast} from '../../components/Toast';
import {TopBar} from '../../components/TopBar';
import {useLayoutSize} from '../../components/useLayoutSize';
import {ColorSchemeProvider} from '../../context/ThemeContext';
import {useAppSelector} from '../../state/hooks';
import {selectReceiptById} from '../../state/selectors';
import {COLORS} from '../../theme/colors';
import type {RootScreenProps} from '../../types/navigation';
import {RedeemContent} from './RedeemContent';
import {RedeemFacts} from './RedeemFacts';
import {RedeemFooter} from './RedeemFooter';
import {StepProgress} from './StepProgress';
import {useMaxBrightness} from './useMaxBrightness';
import {useRedeemSteps} from './useRedeemSteps';

const ESTIMATED_TOOLBARS_HEIGHT = 140;
const MIN_FULL_LAYOUT_HEIGHT = 720;

export function RedeemScreen({
  navigation,
  route,
}: RootScreenProps<'Redeem'>): ReactNode {
  const {receiptIds} = route.params;
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const safeHeight = height - insets.top - insets.bottom;
  const isCompact = safeHeight < MIN_FULL_LAYOUT_HEIGHT;
  const [viewport, handleLayout] = useLayoutSize({
    width,
    height: safeHeight - ESTIMATED_TOOLBARS_HEIGHT,
  });
  const steps = useRedeemSteps(receiptIds);
  const receipt = useAppSelector(state =>
    selectReceiptById(state, receiptIds[steps.index]),
  );
  const hasSteps = receiptIds.length > 1;

  useMaxBrightness();
  useEffect(hideToast, []);

  // Light in every theme: a till's scanner needs a bright surround, not only a white quiet zone.
  return (
    <ColorSchemeProvider scheme="light">
      <View
        style={[
          styles.screen,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <TopBar
          title={
            hasSteps
              ? t('redeem.step', {
                  number: steps.index + 1,
                  total: receiptIds.length,
                })
              : t('redeem.title')
          }
          color="text"
          onClose={navigation.goBack}>
          <View accessible role="img" aria-label={t('redeem.maxBrightness')}>
            <Icon name="brightness-high" color="secondaryText" />
          </View>
        </TopBar>
        {hasSteps && (
          <StepProgress index={steps.index} stepCount={receiptIds.length} />
        )}
        <View onLayout={handleLayout} style={styles.viewport}>
          {receipt && (
            <RedeemContent
              receipt={receipt}
              viewport={viewport}
              isCompact={isCompact}
            />
          )}
        </View>
        {receipt && isCompact && <RedeemFacts receipt={receipt} isCompact />}
        {receipt && (
          <RedeemFooter receipt={receipt} steps={steps} hasSteps={hasSteps} />
        )}
      </View>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.light.card},
  viewport: {flex: 1},
});
