import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {StoreAvatar} from '../../components/StoreAvatar';
import {Touchable} from '../../components/Touchable';
import {formatDate} from '../../domain/dates';
import {getRedemptionTime} from '../../domain/history';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppSelector} from '../../state/hooks';
import {selectStoreById} from '../../state/selectors';
import {RECEIPT_ROW_STYLE} from '../../theme/metrics';
import type {Receipt} from '../../types/receipt';
import {joinParts} from '../../utils/joinParts';
import {AmountLine} from './AmountLine';
import {useHistoryLabels} from './useHistoryLabels';

interface RedeemedReceiptRowProps {
  receipt: Receipt;
  onPress(receipt: Receipt): void;
}

export function RedeemedReceiptRow({
  receipt,
  onPress,
}: RedeemedReceiptRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount, formatItemCount} = useFormatters();
  const {formatStore} = useHistoryLabels();
  const store = useAppSelector(state =>
    selectStoreById(state, receipt.storeId),
  );
  const storeName = formatStore(store);
  const date = formatDate(getRedemptionTime(receipt));
  const itemCount = formatItemCount(receipt.itemCount);

  return (
    <Touchable
      aria-label={joinParts(
        [
          formatAmount(receipt.amountCents),
          storeName,
          t('history.redeemedOn', {date}),
          itemCount,
        ],
        ', ',
      )}
      onPress={() => onPress(receipt)}
      style={RECEIPT_ROW_STYLE}>
      <StoreAvatar store={store} />
      <AmountLine amountCents={receipt.amountCents} color="success">
        <AppText variant="bodyMedium">{storeName}</AppText>
        <AppText variant="detail" color="secondaryText">
          {joinParts([date, itemCount])}
        </AppText>
      </AmountLine>
    </Touchable>
  );
}
