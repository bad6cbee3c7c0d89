import {Card} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {ReceiptPhoto} from '../../components/ReceiptPhoto';
import {Touchable} from '../../components/Touchable';
import {useNow} from '../../context/useAppState';
import {getReceiptAge} from '../../domain/receiptAge';
import {useFormatters} from '../../i18n/useFormatters';
import {INPUT_RADIUS} from '../../theme/metrics';
import type {Receipt} from '../../types/receipt';
import {AgeLine} from './AgeLine';

interface ReceiptSummaryCardProps {
  receipt: Receipt;
  onShowPhoto(photoRef: string): void;
}

export function ReceiptSummaryCard({
  receipt,
  onShowPhoto,
}: ReceiptSummaryCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const now = useNow();
  const {status, itemCount, photoRef} = receipt;

  return (
    <Card wrapperStyle={styles.content}>
      <View style={styles.texts}>
        <Badge
          title={t(`receipt.status.${status}`)}
          color={status === 'open' ? 'accent' : 'success'}
        />
        <AppText variant="balance">{formatAmount(receipt.amountCents)}</AppText>
        <AgeLine
          age={status === 'open' ? getReceiptAge(receipt.issuedAt, now) : null}
          countText={
            itemCount === null
              ? null
              : t('receipt.containerCount', {count: itemCount})
          }
        />
      </View>
      {photoRef !== null && (
        <Touchable
          aria-label={t('receipt.photo.show')}
          onPress={() => onShowPhoto(photoRef)}>
          <ReceiptPhoto photoRef={photoRef} isThumbnail style={styles.photo} />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  texts: {flexGrow: 1, flexBasis: 184},
  photo: {width: 72, height: 88, borderRadius: INPUT_RADIUS},
});
