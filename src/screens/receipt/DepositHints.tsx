import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components/Notice';
import {PageHints} from '../../components/PageHints';
import {useNow} from '../../context/useAppState';
import {formatDate} from '../../domain/dates';
import {mayNeedManualEntry} from '../../domain/receiptAge';
import {getGermanValidityEnd} from '../../domain/receiptDates';
import {useAppSelector} from '../../state/hooks';

interface DepositHintsProps {
  issuedAt: string;
}

export function DepositHints({issuedAt}: DepositHintsProps): ReactNode {
  const {t} = useTranslation();
  const now = useNow();
  const country = useAppSelector(state => state.appSettings.country);
  return (
    <PageHints>
      <Notice message={t('receipt.hints.keepPaper')} />
      {mayNeedManualEntry(issuedAt, now) && (
        <Notice icon="keyboard" message={t('receipt.hints.manualEntry')} />
      )}
      {country === 'DE' && (
        <Notice
          icon="event-available"
          message={t('receipt.hints.validUntil', {
            date: formatDate(getGermanValidityEnd(issuedAt)),
          })}
        />
      )}
    </PageHints>
  );
}
