import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {DateTimeSheet} from '../../components/pickers/DateTimeSheet';
import {findRedemptionDateError} from '../../domain/receiptDates';
import {useAppDispatch} from '../../state/hooks';
import {setRedemptionTime} from '../../state/receiptThunks';
import type {Receipt} from '../../types/receipt';
import {useReceiptActions} from './useReceiptActions';

interface ReceiptDetailFooterProps {
  receipt: Receipt;
}

export function ReceiptDetailFooter({
  receipt,
}: ReceiptDetailFooterProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {markRedeemed, markOpen, openRedeemView} = useReceiptActions();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const {redeemedAt} = receipt;

  if (redeemedAt === null) {
    return (
      <ButtonRow>
        <AppButton
          title={t('receipt.markRedeemed')}
          variant="secondary"
          onPress={() => markRedeemed(receipt)}
        />
        <AppButton
          title={t('receipt.redeem')}
          icon="qr-code-2"
          onPress={() => openRedeemView(receipt)}
        />
      </ButtonRow>
    );
  }
  return (
    <>
      <ButtonRow>
        <AppButton
          title={t('receipt.changeRedemptionDate')}
          variant="secondary"
          icon="event"
          onPress={() => setIsPickingDate(true)}
        />
        <AppButton
          title={t('receipt.reopen')}
          variant="secondary"
          icon="undo"
          onPress={() => markOpen(receipt, redeemedAt)}
        />
      </ButtonRow>
      {isPickingDate && (
        <DateTimeSheet
          title={t('receipt.redemptionDate')}
          initialDate={new Date(redeemedAt)}
          findError={date =>
            findRedemptionDateError(date, receipt.issuedAt, new Date())
          }
          onChange={date => dispatch(setRedemptionTime(receipt.id, date))}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
