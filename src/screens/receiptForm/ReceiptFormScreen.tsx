import {useEffect, useState, type ReactNode} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import uuid from 'react-native-uuid';

import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionCard} from '../../components/SectionCard';
import {hideToast} from '../../components/Toast';
import {useAppSelector} from '../../state/hooks';
import {selectReceiptById} from '../../state/selectors';
import type {ReceiptFormOrigin, RootScreenProps} from '../../types/navigation';
import {AmountField} from './AmountField';
import {CodeField} from './CodeField';
import {IssueDateField} from './IssueDateField';
import {ItemCountField} from './ItemCountField';
import {NoteField} from './NoteField';
import {PhotoTile} from './PhotoTile';
import {RecognitionNotice} from './RecognitionNotice';
import {RecognitionProgress} from './RecognitionProgress';
import {SaveButtons} from './SaveButtons';
import {StatusField} from './StatusField';
import {StoreField} from './StoreField';
import {useDuplicateCheck} from './useDuplicateCheck';
import {useFormSubmission} from './useFormSubmission';
import {useReceiptForm} from './useReceiptForm';
import {useRecognition} from './useRecognition';

// The id is fixed when the form opens, so a double tap on Save cannot add two receipts.
function resolveRecordId(origin: ReceiptFormOrigin): string {
  if (origin.kind === 'edit') {
    return origin.receiptId;
  }
  return origin.kind === 'photo' ? origin.pendingPhotoId : uuid.v4();
}

export function ReceiptFormScreen({
  route: {params},
}: RootScreenProps<'ReceiptForm'>): ReactNode {
  const {origin, batch} = params;
  const [recordId] = useState(() => resolveRecordId(origin));
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const storedReceipt = useAppSelector(state =>
    selectReceiptById(state, recordId),
  );
  const source =
    origin.kind === 'edit' ? storedReceipt?.source ?? 'manual' : origin.kind;
  const form = useReceiptForm(params, storedReceipt);
  const checkDuplicate = useDuplicateCheck(
    recordId,
    form.formState.defaultValues?.receiptCode?.code,
  );
  const {attempt, recognizePhoto, cancelRecognition} = useRecognition(
    form,
    params,
    checkDuplicate,
  );
  const submission = useFormSubmission({
    form,
    params,
    recordId,
    source,
    checkDuplicate,
  });
  const photoRef = useWatch({control: form.control, name: 'photoRef'});
  const {isValid} = form.formState;
  const {trigger} = form;

  // An Undo would change the receipt behind the draft.
  useEffect(hideToast, []);

  // A stored code or date can be invalid, and must say why it disables Save.
  useEffect(() => {
    trigger(['receiptCode', 'issuedAt']);
  }, [trigger]);

  if (attempt?.status === 'running') {
    return (
      <RecognitionProgress
        photoRef={attempt.photoRef}
        onCancel={cancelRecognition}
      />
    );
  }
  return (
    <FormProvider {...form}>
      <ScrollScreen
        // iOS does not scroll a multiline input above the keyboard by itself.
        anchorOffset={isNoteFocused ? 'end' : undefined}
        footer={
          <SaveButtons
            isDisabled={!isValid}
            onSave={submission.saveAndClose}
            onSaveAndScanNext={
              origin.kind === 'scan' || batch
                ? submission.saveAndScanNext
                : undefined
            }
          />
        }>
        {attempt !== null && attempt.photoRef === photoRef && (
          <RecognitionNotice
            outcome={attempt.status}
            onRetry={() => recognizePhoto(attempt.photoRef)}
            onRecognizeLater={
              origin.kind === 'photo' ? submission.keepPhotoForLater : undefined
            }
          />
        )}
        <SectionCard>
          <AmountField
            autoFocus={origin.kind === 'scan' || origin.kind === 'manual'}
          />
          <StoreField recognizedName={attempt?.storeName ?? null} />
          {origin.kind === 'edit' && <StatusField />}
        </SectionCard>
        <SectionCard>
          <View style={styles.wrappingRow}>
            <IssueDateField />
            <ItemCountField />
          </View>
          <CodeField />
          <View style={styles.noteRow}>
            <NoteField onFocusChange={setIsNoteFocused} />
            <PhotoTile
              captureTarget={origin.kind === 'photo' ? 'retake' : 'attachment'}
              onRecognize={recognizePhoto}
            />
          </View>
        </SectionCard>
      </ScrollScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: 16,
  },
  noteRow: {flexDirection: 'row', alignItems: 'flex-end', gap: 10},
});
