import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ColorDot} from '../../components/ColorDot';
import {formatDateTime} from '../../domain/dates';
import {getStoreStreet} from '../../domain/storeLabels';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppSelector} from '../../state/hooks';
import {selectStoreById} from '../../state/selectors';
import {LIMITED_FONT_SCALE} from '../../theme/typography';
import type {Receipt} from '../../types/receipt';
import {joinParts} from '../../utils/joinParts';

interface RedeemFactsProps {
  receipt: Receipt;
  /** One low row instead of a centered block. */
  isCompact?: boolean;
}

export function RedeemFacts({
  receipt,
  isCompact = false,
}: RedeemFactsProps): ReactNode {
  const {formatAmount, formatStoreName} = useFormatters();
  const store = useAppSelector(state =>
    selectStoreById(state, receipt.storeId),
  );
  const amount = formatAmount(receipt.amountCents);
  const branch = joinParts([formatStoreName(store), getStoreStreet(store)]);
  const date = formatDateTime(receipt.issuedAt);

  if (isCompact) {
    return (
      <View accessible aria-live="polite" style={styles.compactFacts}>
        <View style={styles.compactTexts}>
          <AppText
            variant="label"
            numberOfLines={2}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {branch}
          </AppText>
          <AppText
            variant="detail"
            color="secondaryText"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {date}
          </AppText>
        </View>
        <AppText
          variant="largeAmount"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {amount}
        </AppText>
      </View>
    );
  }
  return (
    <View accessible aria-live="polite" style={styles.facts}>
      <AppText variant="balance">{amount}</AppText>
      <View style={styles.store}>
        {store && <ColorDot colorHex={store.colorHex} />}
        <AppText variant="title" isCentered style={styles.storeName}>
          {branch}
        </AppText>
      </View>
      <AppText color="secondaryText">{date}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  store: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8},
  storeName: {flexShrink: 1},
  compactFacts: {
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
  },
  compactTexts: {flex: 1},
});
