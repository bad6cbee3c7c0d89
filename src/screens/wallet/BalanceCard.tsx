import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {ReceiptGlyph} from '../../components/ReceiptGlyph';
import {useColors} from '../../context/ThemeContext';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppSelector} from '../../state/hooks';
import {
  selectOpenBalanceCents,
  selectOpenReceipts,
} from '../../state/selectors';
import {TOUCH_TARGET} from '../../theme/metrics';
import type {RootNavigation} from '../../types/navigation';

export function BalanceCard(): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const colors = useColors();
  const navigation = useNavigation<RootNavigation>();
  const balanceCents = useAppSelector(selectOpenBalanceCents);
  const openCount = useAppSelector(state => selectOpenReceipts(state).length);

  return (
    <Card containerStyle={[styles.card, {backgroundColor: colors.balanceCard}]}>
      <View style={styles.watermark}>
        <ReceiptGlyph
          size={124}
          paperColor={colors.onFill}
          bottleColor={colors.balanceCard}
        />
      </View>
      <View accessible>
        <AppText variant="bodyMedium" color="onFill">
          {t('wallet.openBalance')}
        </AppText>
        <AppText testID="open-balance" variant="balance" color="onFill">
          {formatAmount(balanceCents)}
        </AppText>
      </View>
      <View style={styles.footer}>
        <AppText color="onFill">
          {t('common.openReceiptCount', {count: openCount})}
        </AppText>
        {openCount > 0 && (
          <Chip
            title={t('wallet.scan')}
            icon="qr-code-scanner"
            variant="onFill"
            onPress={() => navigation.navigate('Scanner')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 20, paddingTop: 18, paddingBottom: 12},
  watermark: {
    position: 'absolute',
    top: -32,
    right: -26,
    opacity: 0.18,
    transform: [{rotate: '12deg'}],
  },
  footer: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
