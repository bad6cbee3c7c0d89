import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {ColorDot} from '../../components/ColorDot';
import {Touchable} from '../../components/Touchable';
import type {StoreGroup} from '../../domain/storeGroups';
import {TOUCH_TARGET} from '../../theme/metrics';
import {AmountLine} from './AmountLine';
import {useHistoryLabels} from './useHistoryLabels';

interface LegendRowProps {
  group: StoreGroup;
  colorHex: string;
  onPress(): void;
}

export function LegendRow({
  group,
  colorHex,
  onPress,
}: LegendRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatStore, describeGroup} = useHistoryLabels();
  const storeName = formatStore(group.store);

  return (
    <Touchable
      aria-label={describeGroup(storeName, group)}
      accessibilityHint={t('history.filter.hint')}
      onPress={() => onPress()}
      style={styles.row}>
      <ColorDot colorHex={colorHex} />
      <AmountLine amountCents={group.amountCents} minTextWidth={108}>
        <AppText variant="bodyMedium">{storeName}</AppText>
      </AmountLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 3,
  },
});
