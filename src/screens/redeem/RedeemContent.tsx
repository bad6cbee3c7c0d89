import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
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
import {CodeImage} from '../../components/CodeImage';
import {useReceiptActions} from '../receipt/useReceiptActions';
import {RedeemFacts} from './RedeemFacts';
import {useCodeDrawing} from './useCodeDrawing';

// The digits, the controls and the amount stay in view below the code, except on a short screen.
const HEIGHT_BELOW_CODE = 190;
const MIN_CODE_AREA_HEIGHT = 360;

interface RedeemContentProps {
  receipt: Receipt;
  viewport: Size;
}

function getCodeBounds({width, height}: Size): Size {
  return {
    width,
    height: Math.max(
      height - HEIGHT_BELOW_CODE,
      Math.min(height, MIN_CODE_AREA_HEIGHT),
    ),
  };
}

export function RedeemContent({
  receipt,
  viewport,
}: RedeemContentProps): ReactNode {
  const {t} = useTranslation();
  const {openEditForm} = useReceiptActions();
  const bounds = getCodeBounds(viewport);
  const receiptCode = useMemo(() => getReceiptCode(receipt), [receipt]);
  const {drawing, isSmaller, toggleRotation, toggleSize} = useCodeDrawing(
    receiptCode,
    bounds,
  );
  const [photoReceiptId, setPhotoReceiptId] = useState<string | null>(null);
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
            drawing.layout.width > drawing.layout.height && styles.uprightBars,
          ]}>
          <CodeImage
            symbol={drawing.symbol}
            width={drawing.layout.width}
            height={drawing.layout.height}
            isRotated={drawing.layout.isRotated}
          />
        </View>
      )}
      {!isCodeShown && photoRef !== null && (
        <ZoomablePhoto photoRef={photoRef} size={bounds} />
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
      <View style={styles.details}>
        {receiptCode !== null && drawing === null && (
          <Notice
            color="warning"
            icon="warning-amber"
            message={t('redeem.undrawableCode')}
          />
        )}
        {receiptCode !== null && (
          <AppText
            selectable
            variant="heading"
            isCentered
            style={styles.digits}>
            {formatCodeText(receiptCode.code)}
          </AppText>
        )}
        {drawing !== null && (
          <ChipRow isCentered>
            {isCodeShown && drawing.symbol.kind === 'linear' && (
              <Chip
                title={t('redeem.rotate')}
                icon="screen-rotation"
                onPress={toggleRotation}
              />
            )}
            {isCodeShown && (
              <Chip
                title={t('redeem.smaller')}
                icon="zoom-out"
                role="checkbox"
                isSelected={isSmaller}
                onPress={toggleSize}
              />
            )}
            {isCodeShown && photoRef !== null && (
              <Chip
                title={t('redeem.showPhoto')}
                icon="image"
                onPress={() => setPhotoReceiptId(receipt.id)}
              />
            )}
            {!isCodeShown && (
              <Chip
                title={t('redeem.showCode')}
                icon="qr-code-2"
                onPress={() => setPhotoReceiptId(null)}
              />
            )}
          </ChipRow>
        )}
      </View>
      <RedeemFacts receipt={receipt} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  code: {alignSelf: 'center'},
  uprightBars: {marginTop: 32},
  details: {gap: 14, paddingHorizontal: 16, paddingTop: 12},
  digits: {fontVariant: ['tabular-nums']},
});
