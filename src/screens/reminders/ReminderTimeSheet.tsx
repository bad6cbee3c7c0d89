import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {Sheet} from '../../components/dialogs/Sheet';
import {TimePicker} from '../../components/pickers/TimePicker';

interface ReminderTimeSheetProps {
  /** `HH:mm`. */
  initialTime: string;
  /** Called before `onClose` when the user confirms. */
  onChange(time: string): void;
  onClose(): void;
}

export function ReminderTimeSheet({
  initialTime,
  onChange,
  onClose,
}: ReminderTimeSheetProps): ReactNode {
  const {t} = useTranslation();
  const [time, setTime] = useState<string | null>(initialTime);

  function handleConfirm(): void {
    if (time !== null) {
      onChange(time);
      onClose();
    }
  }

  return (
    <Sheet
      title={t('reminders.timeTitle')}
      onDismiss={onClose}
      buttons={
        <ButtonRow>
          <AppButton
            title={t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
          <AppButton
            title={t('common.done')}
            isDisabled={time === null}
            onPress={handleConfirm}
          />
        </ButtonRow>
      }>
      <TimePicker initialTime={initialTime} onChange={setTime} />
    </Sheet>
  );
}
