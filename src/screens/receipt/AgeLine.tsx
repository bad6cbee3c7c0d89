import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import type {ReceiptAge} from '../../domain/receiptAge';
import {useFormatters} from '../../i18n/useFormatters';
import {joinParts} from '../../utils/joinParts';

interface AgeLineProps {
  age: ReceiptAge | null;
  countText: string | null;
}

/** "6 days ago · 20 items". The age of an old receipt becomes a warning badge. */
export function AgeLine({age, countText}: AgeLineProps): ReactNode {
  const {formatAge} = useFormatters();
  const isOld = age?.kind === 'old';
  return (
    <View style={styles.line}>
      {isOld && <Badge title={formatAge(age)} color="warning" />}
      <AppText variant="detail" color="secondaryText" style={styles.text}>
        {joinParts([age !== null && !isOld && formatAge(age), countText])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  text: {flexShrink: 1},
});
