import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Field} from '../../components/Field';
import {CodeEditor} from './CodeEditor';
import {CodeSummary} from './CodeSummary';
import {useReceiptField} from './useReceiptField';

export function CodeField(): ReactNode {
  const {t} = useTranslation();
  const {value: receiptCode, error, onChange} = useReceiptField('receiptCode');
  const [isEditing, setIsEditing] = useState(receiptCode === null);

  if (receiptCode === null || isEditing) {
    return (
      <CodeEditor receiptCode={receiptCode} error={error} onChange={onChange} />
    );
  }
  return (
    <Field label={t('receiptForm.code')} error={error}>
      <CodeSummary
        receiptCode={receiptCode}
        onEdit={() => setIsEditing(true)}
      />
    </Field>
  );
}
