import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../components/ListRow';
import {getActiveWeekdays, WEEKDAYS} from '../../domain/reminderSchedule';
import {useAppSelector} from '../../state/hooks';
import {selectReminderProblem} from '../../state/reminders/reminderSelectors';
import type {RootNavigation} from '../../types/navigation';
import {joinParts} from '../../utils/joinParts';

export function ReminderSettingsRow(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const settings = useAppSelector(state => state.reminderSettings);
  const problem = useAppSelector(selectReminderProblem);

  function getSummary(): string {
    const weekdays = getActiveWeekdays(settings);
    if (weekdays.length === 0) {
      return t('reminders.off');
    }
    if (problem !== null) {
      return t('reminders.interrupted');
    }
    const weekdayText =
      weekdays.length === WEEKDAYS.length
        ? t('reminders.everyDay')
        : weekdays
            .map(weekday => t(`reminders.shortWeekdays.day${weekday}`))
            .join(', ');
    return joinParts([weekdayText, settings.time]);
  }

  return (
    <ListRow
      icon="notifications-none"
      title={t('reminders.title')}
      value={getSummary()}
      hasChevron
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
