import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Field} from '../../components/Field';
import {Notice} from '../../components/Notice';
import {PickerButton} from '../../components/PickerButton';
import {SectionCard} from '../../components/SectionCard';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/ServicesContext';
import {toggleWeekday, type Weekday} from '../../domain/reminderSchedule';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {reminderSettingsChanged} from '../../state/reminders/reminderSettingsSlice';
import {ReminderTimeSheet} from './ReminderTimeSheet';
import {WeekdayChips} from './WeekdayChips';

export function ReminderScheduleCard(): ReactNode {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.reminderSettings);
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  function handleWeekdayToggle(weekday: Weekday): void {
    const weekdays = toggleWeekday(settings, weekday);
    if (weekdays === null) {
      showToast({message: t('reminders.lastDayRequired')});
    } else {
      dispatch(reminderSettingsChanged({weekdays}));
    }
  }

  return (
    <>
      <SectionCard>
        <Field label={t('reminders.shoppingDays')}>
          <WeekdayChips
            selectedWeekdays={settings.weekdays}
            onToggle={handleWeekdayToggle}
          />
        </Field>
        <Field label={t('reminders.time')}>
          <PickerButton
            label={t('reminders.time')}
            value={settings.time}
            icon="schedule"
            textVariant="largeAmount"
            trailingIcon="expand-more"
            onPress={() => setIsTimeSheetOpen(true)}
          />
        </Field>
        {notifications.hasInexactAlarms && (
          <Notice message={t('reminders.lateHint')} />
        )}
      </SectionCard>
      {isTimeSheetOpen && (
        <ReminderTimeSheet
          initialTime={settings.time}
          onChange={time => dispatch(reminderSettingsChanged({time}))}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
