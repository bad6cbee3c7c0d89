import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {useServices} from '../../context/ServicesContext';

interface LocationDeniedNoticeProps {
  title: string;
  message: string;
}

export function LocationDeniedNotice({
  title,
  message,
}: LocationDeniedNoticeProps): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    <Notice icon="location-off" color="warning" title={title} message={message}>
      <Chip
        title={t('common.openSettings')}
        icon="settings"
        onPress={() => links.openAppSettings()}
      />
    </Notice>
  );
}
