import {Button} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';
import {BUTTON_HEIGHT, CARD_RADIUS} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'neutral'
  | 'destructive'
  | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {background?: ColorName; content: ColorName}
> = {
  primary: {background: 'primary', content: 'onFill'},
  secondary: {background: 'tint', content: 'accent'},
  neutral: {background: 'neutralFill', content: 'onFill'},
  destructive: {background: 'errorFill', content: 'onFill'},
  text: {content: 'accent'},
};

interface AppButtonProps {
  title: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function AppButton({
  title,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: AppButtonProps): ReactNode {
  const colors = useColors();
  const {background, content} = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? 'secondaryText' : content;

  return (
    <Button
      aria-label={title}
      type={background ? 'solid' : 'clear'}
      color={background && colors[background]}
      radius={CARD_RADIUS}
      disabled={isDisabled}
      loading={isLoading}
      loadingProps={{color: colors[contentColor]}}
      buttonStyle={styles.button}
      onPress={() => onPress()}>
      {icon && <Icon name={icon} color={contentColor} size={22} />}
      <AppText
        variant="title"
        color={contentColor}
        isCentered
        style={styles.title}>
        {title}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: BUTTON_HEIGHT, gap: 8, paddingVertical: 4},
  title: {flexShrink: 1},
});
