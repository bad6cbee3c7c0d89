import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {formatDate} from '../../domain/dates';
import type {DepositRate} from '../../domain/depositRates';
import {useFormatters} from '../../i18n/useFormatters';
import {CARD_PADDING} from '../../theme/metrics';
import {joinParts} from '../../utils/joinParts';

const CONTAINER_ICONS: Record<DepositRate['container'], IconName> = {
  singleUse: 'recycling',
  reusableBeer: 'sports-bar',
  reusableOther: 'local-drink',
  crate: 'grid-view',
};
// Grows with the font scale, so that large text moves the amount to its own line.
const MIN_TEXT_WIDTH = 130;

interface DepositRateRowProps {
  rate: DepositRate;
}

export function DepositRateRow({rate}: DepositRateRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const details = joinParts(
    [
      rate.note && t(`depositGuide.notes.${rate.note}`),
      rate.effectiveDate &&
        t('depositGuide.since', {date: formatDate(rate.effectiveDate)}),
    ],
    '\n',
  );

  return (
    <View accessible style={styles.row}>
      <Icon name={CONTAINER_ICONS[rate.container]} />
      <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <AppText variant="bodyMedium">
          {t(`depositGuide.containers.${rate.container}`)}
        </AppText>
        {details !== '' && (
          <AppText variant="detail" color="secondaryText">
            {details}
          </AppText>
        )}
      </View>
      <AppText variant="amount" style={styles.amount}>
        {formatAmount(rate.amountCents)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 14,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  amount: {marginLeft: 'auto'},
});
