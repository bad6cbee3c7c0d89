import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {Field} from '../../components/Field';
import {SectionCard} from '../../components/SectionCard';
import {showToast} from '../../components/Toast';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {getReminderContent} from '../../state/reminders/reminderPlan';
import {sendTestReminder} from '../../state/reminders/reminderThunks';
import {selectOpenBalanceCents} from '../../state/selectors';
import {NotificationPreview} from './NotificationPreview';

export function ReminderPreviewCard(): ReactNode {
  const {t} = useTranslation();
  const {language} = useFormatters();
  const dispatch = useAppDispatch();
  const time = useAppSelector(state => state.reminderSettings.time);
  const balanceCents = useAppSelector(selectOpenBalanceCents);
  const content = useMemo(
    () => getReminderContent(language, balanceCents),
    [language, balanceCents],
  );

  async function handleSendTest(): Promise<void> {
    const result = await dispatch(sendTestReminder());
    showToast({
      message: t(`reminders.testResults.${result}`),
      isError: result !== 'sent',
    });
  }

  return (
    <SectionCard>
      <Field label={t('reminders.preview')}>
        <NotificationPreview content={content} time={time} />
      </Field>
      <AppButton
        title={t('reminders.sendTest')}
        variant="secondary"
        onPress={handleSendTest}
      />
    </SectionCard>
  );
}
