import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';

import {CodeImage} from '../../components/CodeImage';
import {getCodeFormatName} from '../../domain/codes';
import {encodeSymbol} from '../../domain/codeSymbol';
import type {ReceiptCode} from '../../types/receipt';

interface CodePreviewProps {
  receiptCode: ReceiptCode;
  width: DimensionValue;
  height: number;
}

/** A small rendering for the eye, not for a scanner. Shows nothing while the code is invalid. */
export function CodePreview({
  receiptCode,
  width,
  height,
}: CodePreviewProps): ReactNode {
  const {t} = useTranslation();
  const {code, codeFormat, hasLeadingFnc1} = receiptCode;
  // The form clones its values on each change, so the fields are the dependencies.
  const symbol = useMemo(
    () => encodeSymbol({code, codeFormat, hasLeadingFnc1}),
    [code, codeFormat, hasLeadingFnc1],
  );

  return (
    symbol && (
      <View
        accessible
        role="img"
        aria-label={t('redeem.codeImage', {
          format: getCodeFormatName(receiptCode),
        })}
        style={[styles.background, {width}]}>
        <CodeImage
          symbol={symbol}
          width={symbol.kind === 'linear' ? '100%' : height}
          height={height}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  background: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: '#ffffff',
  },
});
