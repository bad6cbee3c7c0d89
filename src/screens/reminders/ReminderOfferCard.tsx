import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {SectionCard} from '../../components/SectionCard';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {selectIsReminderOfferVisible} from '../../state/reminders/reminderSelectors';
import {reminderSettingsChanged} from '../../state/reminders/reminderSettingsSlice';
import type {RootNavigation} from '../../types/navigation';
import {ReminderHeading} from './ReminderHeading';

export function ReminderOfferCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(selectIsReminderOfferVisible);

  function handleDismiss(): void {
    dispatch(reminderSettingsChanged({isOfferDismissed: true}));
  }

  if (!isVisible) {
    return null;
  }
  return (
    <SectionCard>
      <ReminderHeading
        icon="notifications-active"
        title={t('reminders.offer.title')}
        detail={t('reminders.offer.message')}
      />
      <ChipRow>
        <Chip
          title={t('reminders.offer.accept')}
          variant="action"
          onPress={() => navigation.navigate('Reminders')}
        />
        <Chip title={t('reminders.offer.dismiss')} onPress={handleDismiss} />
      </ChipRow>
    </SectionCard>
  );
}
