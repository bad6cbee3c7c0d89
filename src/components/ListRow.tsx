import {ListItem} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING} from '../theme/metrics';
import {joinParts} from '../utils/joinParts';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface ListRowProps {
  icon: IconName;
  title: string;
  onPress(): void;
  value?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  icon,
  title,
  onPress,
  value,
  hasChevron = false,
  isDestructive = false,
}: ListRowProps): ReactNode {
  return (
    <Touchable
      aria-label={joinParts([title, value], ', ')}
      onPress={() => onPress()}>
      <ListItem pad={12} containerStyle={styles.row}>
        <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />
        <View style={styles.texts}>
          <AppText
            variant="bodyMedium"
            color={isDestructive ? 'error' : 'text'}
            style={styles.text}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="detail" color="secondaryText" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
      </ListItem>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 56, paddingHorizontal: CARD_PADDING, paddingVertical: 10},
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: {flexShrink: 1},
});
