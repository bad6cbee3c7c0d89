import {CODE_FORMATS, type CodeFormat} from '@bonparat/contract';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {AppInput} from '../../components/AppInput';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Field} from '../../components/Field';
import {
  CODE_FORMAT_NAMES,
  createTypedCode,
  getCodeFormatName,
} from '../../domain/codes';
import type {ReceiptCode} from '../../types/receipt';
import {useCodeDrawing} from '../redeem/useCodeDrawing';
import {CodePreview} from './CodePreview';

interface CodeEditorProps {
  receiptCode: ReceiptCode | null;
  error: string | undefined;
  onChange(receiptCode: ReceiptCode | null): void;
}

export function CodeEditor({
  receiptCode,
  error,
  onChange,
}: CodeEditorProps): ReactNode {
  const {t} = useTranslation();
  const [originalCode] = useState(receiptCode);
  const [text, setText] = useState(originalCode?.code ?? '');
  const [codeFormat, setCodeFormat] = useState(
    originalCode?.codeFormat ?? 'code128',
  );
  const {drawing} = useCodeDrawing(receiptCode, useWindowDimensions());

  function handleChange(nextText: string, nextFormat: CodeFormat): void {
    setText(nextText);
    setCodeFormat(nextFormat);
    onChange(createTypedCode(nextText, nextFormat, originalCode));
  }

  return (
    <>
      <Field
        label={t('receiptForm.code')}
        error={error}
        hint={receiptCode === null ? t('receiptForm.codeHint') : undefined}>
        <AppInput
          label={t('receiptForm.code')}
          value={text}
          placeholder={t('receiptForm.codePlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          hasError={error !== undefined}
          onChangeText={nextText => handleChange(nextText, codeFormat)}
        />
      </Field>
      {receiptCode !== null && (
        <Field
          label={t('receiptForm.codeFormat')}
          hint={
            drawing === null && error === undefined
              ? t('receiptForm.codeTooWide')
              : undefined
          }>
          <ChipRow>
            {CODE_FORMATS.map(format => (
              <Chip
                key={format}
                title={
                  format === codeFormat
                    ? getCodeFormatName(receiptCode)
                    : CODE_FORMAT_NAMES[format]
                }
                role="radio"
                isSelected={format === codeFormat}
                onPress={() => handleChange(text, format)}
              />
            ))}
          </ChipRow>
          <CodePreview receiptCode={receiptCode} width="100%" height={80} />
        </Field>
      )}
    </>
  );
}
