import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {Chip} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {useServices} from '../../context/ServicesContext';
import {useAppDispatch} from '../../state/hooks';
import type {ReminderProblem} from '../../state/reminders/reminderSelectors';
import {schedulingRetryRequested} from '../../state/reminders/reminderStatusSlice';
import {enableReminders} from '../../state/reminders/reminderThunks';

interface ReminderProblemNoticeProps {
  problem: ReminderProblem;
}

export function ReminderProblemNotice({
  problem,
}: ReminderProblemNoticeProps): ReactNode {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const dispatch = useAppDispatch();
  const title = t(`reminders.problems.${problem}.title`);
  const isFailure = problem === 'schedulingFailed';

  // iOS has no live regions, so VoiceOver would not say why the toggle reverted.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const settingsAction = {
    title: t('common.openSettings'),
    onPress: () => notifications.openSettings(),
  };
  const actionByProblem = {
    denied: settingsAction,
    channelBlocked: settingsAction,
    // iOS lists an app's notifications in its settings only after the first request.
    notRequested: {
      title: t('reminders.allow'),
      onPress: () => dispatch(enableReminders()),
    },
    schedulingFailed: {
      title: t('common.retry'),
      onPress: () => dispatch(schedulingRetryRequested()),
    },
  };

  return (
    <Notice
      icon={isFailure ? 'error-outline' : 'notifications-off'}
      color={isFailure ? 'error' : 'warning'}
      title={title}
      message={t(`reminders.problems.${problem}.message`)}>
      <Chip variant="action" {...actionByProblem[problem]} />
    </Notice>
  );
}
