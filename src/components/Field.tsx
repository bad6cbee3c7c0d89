import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {AlertText} from './AlertText';
import {AppText} from './AppText';

interface FieldProps {
  label: string;
  children: ReactNode;
  /** Shown in place of `hint`. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  children,
  error,
  hint,
  style,
}: FieldProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      {error !== undefined && <AlertText message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 8},
});
