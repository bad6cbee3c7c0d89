import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useColors} from '../../context/ThemeContext';
import {formatCodeText, getCodeFormatName} from '../../domain/codes';
import {INPUT_RADIUS} from '../../theme/metrics';
import type {ReceiptCode} from '../../types/receipt';
import {CodePreview} from './CodePreview';

interface CodeSummaryProps {
  receiptCode: ReceiptCode;
  onEdit(): void;
}

export function CodeSummary({
  receiptCode,
  onEdit,
}: CodeSummaryProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.summary, {backgroundColor: colors.input}]}>
      <CodePreview receiptCode={receiptCode} width={68} height={32} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={3}>
          {formatCodeText(receiptCode.code)}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {getCodeFormatName(receiptCode)}
        </AppText>
      </View>
      <IconButton
        icon="edit"
        label={t('receiptForm.editCode')}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: INPUT_RADIUS,
    paddingLeft: 10,
    paddingVertical: 8,
  },
  texts: {flex: 1},
});
