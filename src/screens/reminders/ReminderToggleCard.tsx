import {Switch} from '@rneui/themed';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ListCard} from '../../components/ListCard';
import {Touchable} from '../../components/Touchable';
import {useColors} from '../../context/ThemeContext';
import {formatDate, formatTime} from '../../domain/dates';
import {getNextReminderDate, getWeekday} from '../../domain/reminderSchedule';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {selectReminderProblem} from '../../state/reminders/reminderSelectors';
import {reminderSettingsChanged} from '../../state/reminders/reminderSettingsSlice';
import {enableReminders} from '../../state/reminders/reminderThunks';
import {CARD_PADDING} from '../../theme/metrics';
import {ReminderHeading} from './ReminderHeading';
import {ReminderProblemNotice} from './ReminderProblemNotice';
import {useCurrentMinute} from './useCurrentMinute';

export function ReminderToggleCard(): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.reminderSettings);
  const problem = useAppSelector(selectReminderProblem);
  const nextDate = getNextReminderDate(settings, useCurrentMinute());
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);
  const isOn = settings.enabled || isRequestingPermission;

  function getStatusText(): string {
    if (nextDate === null) {
      return t('reminders.offHint');
    }
    if (problem !== null) {
      return t('reminders.interrupted');
    }
    return t('reminders.next', {
      weekday: t(`reminders.weekdays.day${getWeekday(nextDate)}`),
      date: formatDate(nextDate),
      time: formatTime(nextDate),
    });
  }

  async function handleToggle(): Promise<void> {
    if (settings.enabled) {
      dispatch(reminderSettingsChanged({enabled: false}));
    } else if (!isRequestingPermission) {
      setIsRequestingPermission(true);
      await dispatch(enableReminders());
      setIsRequestingPermission(false);
    }
  }

  return (
    <ListCard>
      <Touchable
        role="switch"
        aria-label={t('reminders.remindMe')}
        aria-checked={isOn}
        accessibilityHint={getStatusText()}
        onPress={handleToggle}
        style={styles.section}>
        <ReminderHeading
          icon={isOn ? 'notifications-active' : 'notifications-none'}
          title={t('reminders.remindMe')}
          detail={getStatusText()}>
          {/* The whole row is the control, because a native switch is smaller than 48 dp. */}
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              color={isOn ? colors.primary : colors.secondaryText}
            />
          </View>
        </ReminderHeading>
      </Touchable>
      {problem !== null && (
        <View style={styles.section}>
          <ReminderProblemNotice problem={problem} />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: {padding: CARD_PADDING},
  indicator: {pointerEvents: 'none'},
});
