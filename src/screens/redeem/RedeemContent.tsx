import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {CodeImage} from '../../components/CodeImage';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {ZoomablePhoto} from '../../components/ZoomablePhoto';
import {
  formatCodeText,
  getCodeFormatName,
  getReceiptCode,
} from '../../domain/codes';
import type {Size} from '../../types/geometry';
import type {Receipt} from '../../types/receipt';
import {useReceiptActions} from '../receipt/useReceiptActions';
import {CodeControls} from './CodeControls';
import {RedeemFacts} from './RedeemFacts';
import {useCodeDrawing} from './useCodeDrawing';

// The digits, the controls and the facts.
const HEIGHT_BELOW_CODE = 200;
// The first line of digits. The rest scrolls, because a long code needs the height more.
const COMPACT_HEIGHT_BELOW_CODE = 28;
// The photo takes every drag, so the button that leads back to the code must be in view.
const MIN_HEIGHT_BELOW_PHOTO = 104;

interface RedeemContentProps {
  receipt: Receipt;
  viewport: Size;
  /** On a short screen, which shows the facts outside this scrolling content. */
  isCompact: boolean;
}

export function RedeemContent({
  receipt,
  viewport,
  isCompact,
}: RedeemContentProps): ReactNode {
  const {t} = useTranslation();
  const {openEditForm} = useReceiptActions();
  const bounds = {
    width: viewport.width,
    height:
      viewport.height -
      (isCompact ? COMPACT_HEIGHT_BELOW_CODE : HEIGHT_BELOW_CODE),
  };
  const photoHeight = Math.min(
    bounds.height,
    viewport.height - MIN_HEIGHT_BELOW_PHOTO,
  );
  const receiptCode = useMemo(() => getReceiptCode(receipt), [receipt]);
  const codeDrawing = useCodeDrawing(receiptCode, bounds);
  const [photoReceiptId, setPhotoReceiptId] = useState<string | null>(null);
  const {drawing} = codeDrawing;
  const {photoRef} = receipt;
  const isCodeShown = drawing !== null && photoReceiptId !== receipt.id;

  return (
    <ScrollView key={receipt.id} contentContainerStyle={styles.content}>
      {isCodeShown && receiptCode && (
        <View
          accessible
          role="img"
          aria-label={t('redeem.codeImage', {
            format: getCodeFormatName(receiptCode),
          })}
          style={[
            styles.code,
            drawing.symbol.kind === 'linear' &&
              !drawing.layout.isRotated &&
              styles.uprightBars,
          ]}>
          <CodeImage symbol={drawing.symbol} {...drawing.layout} />
        </View>
      )}
      {!isCodeShown && photoRef !== null && (
        <ZoomablePhoto
          photoRef={photoRef}
          size={{width: bounds.width, height: photoHeight}}
        />
      )}
      {receiptCode === null && photoRef === null && (
        <EmptyState
          icon="qr-code-2"
          title={t('redeem.noCode.title')}
          message={t('redeem.noCode.message')}>
          <AppButton
            title={t('common.edit')}
            icon="edit"
            variant="secondary"
            onPress={() => openEditForm(receipt)}
          />
        </EmptyState>
      )}
      {receiptCode !== null && (
        <View style={styles.details}>
          <AppText
            selectable
            variant={isCompact ? 'bodyStrong' : 'heading'}
            isCentered
            style={styles.digits}>
            {formatCodeText(receiptCode.code)}
          </AppText>
          {drawing === null ? (
            <Notice
              color="warning"
              icon="warning-amber"
              message={t('redeem.undrawableCode')}
            />
          ) : (
            <CodeControls
              codeDrawing={codeDrawing}
              isCodeShown={isCodeShown}
              hasPhoto={photoRef !== null}
              onTogglePhoto={() =>
                setPhotoReceiptId(isCodeShown ? receipt.id : null)
              }
            />
          )}
        </View>
      )}
      {!isCompact && <RedeemFacts receipt={receipt} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  code: {alignSelf: 'center'},
  uprightBars: {marginTop: 32, marginBottom: 8},
  details: {gap: 14, paddingHorizontal: 16, paddingVertical: 6},
  digits: {fontVariant: ['tabular-nums']},
});
