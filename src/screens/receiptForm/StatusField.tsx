import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Field} from '../../components/Field';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {ReceiptFormValues} from '../../domain/receiptForm';
import type {ReceiptStatus} from '../../types/receipt';
import {useReceiptField} from './useReceiptField';

const STATUSES: ReceiptStatus[] = ['open', 'redeemed'];

export function StatusField(): ReactNode {
  const {t} = useTranslation();
  const {formState, trigger} = useFormContext<ReceiptFormValues>();
  const {value: redeemedAt, onChange} = useReceiptField('redeemedAt');

  function handleChange(status: ReceiptStatus): void {
    const storedRedeemedAt = formState.defaultValues?.redeemedAt;
    onChange(
      status === 'open' ? null : storedRedeemedAt ?? new Date().toISOString(),
    );
    trigger('issuedAt');
  }

  return (
    <Field label={t('receiptForm.status')}>
      <SegmentedControl
        label={t('receiptForm.status')}
        values={STATUSES}
        selectedValue={redeemedAt === null ? 'open' : 'redeemed'}
        getTitle={status => t(`receipt.status.${status}`)}
        onChange={handleChange}
      />
    </Field>
  );
}
