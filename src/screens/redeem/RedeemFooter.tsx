import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {CARD_MARGIN} from '../../theme/metrics';
import type {Receipt} from '../../types/receipt';
import type {RedeemSteps} from './useRedeemSteps';

interface RedeemFooterProps {
  receipt: Receipt;
  steps: RedeemSteps;
  hasSteps: boolean;
}

export function RedeemFooter({
  receipt,
  steps,
  hasSteps,
}: RedeemFooterProps): ReactNode {
  const {t} = useTranslation();
  const {lastRedeemed} = steps;
  return (
    <View style={[styles.footer, hasSteps && styles.footerWithSteps]}>
      <AppButton
        title={t('redeem.markRedeemed')}
        icon="check"
        onPress={() => steps.redeemAndAdvance(receipt)}
      />
      {hasSteps && (
        <ButtonRow>
          {lastRedeemed && (
            <AppButton
              title={t('common.undo')}
              icon="undo"
              variant="text"
              onPress={() => steps.undoRedemption(lastRedeemed)}
            />
          )}
          <AppButton
            title={t('redeem.skip')}
            variant="text"
            onPress={steps.skipReceipt}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 4,
    paddingHorizontal: CARD_MARGIN,
    paddingTop: 4,
    paddingBottom: CARD_MARGIN,
  },
  footerWithSteps: {paddingBottom: 4},
});
