import {Input} from '@rneui/themed';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, type TextInputProps} from 'react-native';

import {useColors, useScheme} from '../context/ThemeContext';
import {INPUT_RADIUS, TOUCH_TARGET} from '../theme/metrics';
import {FONTS} from '../theme/typography';

const BORDER_WIDTH = 2;

interface AppInputProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  prefix?: ReactElement<object>;
  suffix?: ReactElement<object>;
}

/** A text input whose accessible name is `label`. A `Field` around it shows the label. */
export function AppInput({
  label,
  hasError = false,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: AppInputProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.input;

  return (
    <Input
      aria-label={label}
      keyboardAppearance={scheme}
      {...inputProps}
      leftIcon={prefix}
      rightIcon={suffix}
      renderErrorMessage={false}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      containerStyle={styles.container}
      leftIconContainerStyle={styles.affix}
      rightIconContainerStyle={styles.affix}
      inputStyle={styles.input}
      inputContainerStyle={[
        styles.frame,
        {
          backgroundColor: isFocused ? colors.card : colors.input,
          borderColor: hasError ? colors.error : validBorderColor,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: 0},
  frame: {
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderRadius: INPUT_RADIUS,
    paddingHorizontal: 10,
    gap: 8,
  },
  affix: {height: 'auto', marginVertical: 0, paddingRight: 0},
  input: {
    fontFamily: FONTS.regular,
    fontSize: 15,
    minHeight: TOUCH_TARGET - 2 * BORDER_WIDTH,
    minWidth: 0,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
