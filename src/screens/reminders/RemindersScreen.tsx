import type {ReactNode} from 'react';

import {ScrollScreen} from '../../components/ScrollScreen';
import {ReminderPreviewCard} from './ReminderPreviewCard';
import {ReminderScheduleCard} from './ReminderScheduleCard';
import {ReminderToggleCard} from './ReminderToggleCard';

export function RemindersScreen(): ReactNode {
  return (
    <ScrollScreen>
      <ReminderToggleCard />
      <ReminderScheduleCard />
      <ReminderPreviewCard />
    </ScrollScreen>
  );
}
