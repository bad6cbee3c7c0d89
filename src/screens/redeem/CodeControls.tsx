import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import type {CodeDrawing} from './useCodeDrawing';

interface CodeControlsProps {
  codeDrawing: CodeDrawing;
  isCodeShown: boolean;
  hasPhoto: boolean;
  onTogglePhoto(): void;
}

/** What to try when a till does not read the code. */
export function CodeControls({
  codeDrawing,
  isCodeShown,
  hasPhoto,
  onTogglePhoto,
}: CodeControlsProps): ReactNode {
  const {t} = useTranslation();
  const {drawing, isSmaller, toggleRotation, toggleSize} = codeDrawing;

  return (
    <ChipRow isCentered>
      {isCodeShown && drawing?.symbol.kind === 'linear' && (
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
      {hasPhoto && (
        <Chip
          title={isCodeShown ? t('redeem.showPhoto') : t('redeem.showCode')}
          icon={isCodeShown ? 'image' : 'qr-code-2'}
          onPress={onTogglePhoto}
        />
      )}
    </ChipRow>
  );
}
