import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionCard} from '../../components/SectionCard';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/ServicesContext';
import {AppIdentityCard} from './AppIdentityCard';
import {CreditsCard} from './CreditsCard';

// docs/privacy.md gives the source of each statement.
const PRIVACY_TOPICS = [
  {topic: 'recognition', icon: 'photo-camera'},
  {topic: 'places', icon: 'search'},
  {topic: 'scanner', icon: 'qr-code-scanner'},
  {topic: 'map', icon: 'map'},
  {topic: 'mapsApp', icon: 'directions'},
  {topic: 'backup', icon: 'cloud-queue'},
] as const;

const LINKS = [
  {name: 'mlKit', url: 'https://developers.google.com/ml-kit/terms'},
  {
    name: 'googleMaps',
    url: 'https://developers.google.com/maps/documentation/android-sdk/play-data-disclosure',
  },
  {name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright'},
] as const;

export function AboutScreen(): ReactNode {
  const {t} = useTranslation();
  const {links} = useServices();

  async function handleLinkPress(url: string): Promise<void> {
    try {
      await links.openUrl(url);
    } catch {
      showToast({message: t('about.linkFailed'), isError: true});
    }
  }

  return (
    <ScrollScreen>
      <AppIdentityCard />
      <SectionCard>
        <AppText role="heading" variant="title">
          {t('about.privacyTitle')}
        </AppText>
        {PRIVACY_TOPICS.map(({topic, icon}) => (
          <Notice
            key={topic}
            icon={icon}
            color="accent"
            title={t(`about.privacy.${topic}.title`)}
            message={t(`about.privacy.${topic}.message`)}
          />
        ))}
      </SectionCard>
      <CreditsCard />
      <ListCard>
        {LINKS.map(({name, url}) => (
          <ListRow
            key={name}
            icon="open-in-new"
            title={t(`about.links.${name}`)}
            onPress={() => handleLinkPress(url)}
          />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
