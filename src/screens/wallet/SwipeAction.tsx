import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useColors} from '../../context/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {LIMITED_FONT_SCALE} from '../../theme/typography';

interface SwipeActionProps {
  icon: IconName;
  title: string;
  background: ColorName;
  onPress(): void;
}

export function SwipeAction({
  icon,
  title,
  background,
  onPress,
}: SwipeActionProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      tabIndex={-1}
      onPress={onPress}
      style={[styles.action, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color="onFill" size={22} />
      <AppText
        variant="badge"
        color="onFill"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 76,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
