import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {IntroCard} from '../../components/IntroCard';
import {ListCard} from '../../components/ListCard';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionCard} from '../../components/SectionCard';
import {DEPOSIT_RATES} from '../../domain/depositRates';
import {useAppSelector} from '../../state/hooks';
import {DepositRateRow} from './DepositRateRow';

export function DepositGuideScreen(): ReactNode {
  const {t} = useTranslation();
  const country = useAppSelector(state => state.appSettings.country);

  return (
    <ScrollScreen>
      <IntroCard
        icon="savings"
        title={t('depositGuide.heading', {
          country: t(`settings.countries.${country}`),
        })}
        message={t('depositGuide.message')}
      />
      <ListCard>
        {DEPOSIT_RATES[country].map(rate => (
          <DepositRateRow key={rate.container} rate={rate} />
        ))}
      </ListCard>
      <SectionCard>
        <AppText role="heading" variant="title">
          {t('depositGuide.redeeming')}
        </AppText>
        <Notice
          icon="storefront"
          color="accent"
          title={t('depositGuide.branch.title')}
          message={t('depositGuide.branch.message')}
        />
        <Notice
          icon="receipt-long"
          color="accent"
          title={t('depositGuide.paper.title')}
          message={t('depositGuide.paper.message')}
        />
        <Notice
          icon="keyboard"
          color="accent"
          title={t('depositGuide.manualEntryTitle')}
          message={t('receipt.hints.manualEntry')}
        />
        {country === 'DE' && (
          <Notice
            icon="event-available"
            color="accent"
            title={t('depositGuide.validity.title')}
            message={t('depositGuide.validity.message')}
          />
        )}
      </SectionCard>
    </ScrollScreen>
  );
}
