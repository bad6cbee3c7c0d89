import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../theme/colors';
import {TOUCH_TARGET} from '../theme/metrics';
import {LIMITED_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface TopBarProps {
  title: string;
  color: ColorName;
  onClose(): void;
  /** One icon or icon button on the right. */
  children?: ReactNode;
}

/** The bar of a full-screen view, which has no navigator header. */
export function TopBar({
  title,
  color,
  onClose,
  children,
}: TopBarProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        label={t('common.close')}
        color={color}
        onPress={onClose}
      />
      <AppText
        role="heading"
        variant="heading"
        color={color}
        isCentered
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', padding: 4},
  title: {flex: 1},
  trailing: {width: TOUCH_TARGET, alignItems: 'center'},
});
