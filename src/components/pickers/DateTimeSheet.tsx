import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  combineDateAndTime,
  formatDateTime,
  formatTime,
} from '../../domain/dates';
import type {ValidationKey} from '../../i18n/translations/validation';
import {AppButton} from '../AppButton';
import {AlertText} from '../AlertText';
import {ButtonRow} from '../ButtonRow';
import {Sheet} from '../dialogs/Sheet';
import {Calendar} from './Calendar';
import {TimePicker} from './TimePicker';

interface DateTimeSheetProps {
  title: string;
  initialDate: Date;
  findError(date: Date): ValidationKey | null;
  /** Called before `onClose`, and only if the confirmed date differs from `initialDate`. */
  onChange(date: Date): void;
  onClose(): void;
}

export function DateTimeSheet({
  title,
  initialDate,
  findError,
  onChange,
  onClose,
}: DateTimeSheetProps): ReactNode {
  const {t} = useTranslation();
  const [day, setDay] = useState(initialDate);
  const [time, setTime] = useState<string | null>(formatTime(initialDate));
  const date = time === null ? null : combineDateAndTime(day, time);
  // The picker has no seconds, so an untouched date must not count as a change.
  const isChanged =
    date !== null && formatDateTime(date) !== formatDateTime(initialDate);
  const error = isChanged ? findError(date) : null;

  function handleConfirm(): void {
    if (isChanged) {
      onChange(date);
    }
    onClose();
  }

  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      buttons={
        <>
          {error !== null && <AlertText message={t(`validation.${error}`)} />}
          <ButtonRow>
            <AppButton
              title={t('common.cancel')}
              variant="secondary"
              onPress={onClose}
            />
            <AppButton
              title={t('common.done')}
              isDisabled={date === null || error !== null}
              onPress={handleConfirm}
            />
          </ButtonRow>
        </>
      }>
      <TimePicker initialTime={formatTime(initialDate)} onChange={setTime} />
      <Calendar selectedDay={day} onSelect={setDay} />
    </Sheet>
  );
}
