import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Field} from '../../components/Field';
import {SectionCard} from '../../components/SectionCard';
import {SegmentedControl} from '../../components/SegmentedControl';
import {appSettingsChanged} from '../../state/appSettingsSlice';
import {useAppDispatch, useAppSelector} from '../../state/hooks';

export function PreferencesCard(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.appSettings);

  return (
    <SectionCard>
      <Field label={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          values={['system', 'light', 'dark']}
          selectedValue={settings.theme}
          getTitle={theme => t(`settings.themes.${theme}`)}
          onChange={theme => dispatch(appSettingsChanged({theme}))}
        />
      </Field>
      <Field label={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          values={['system', 'de', 'en']}
          selectedValue={settings.language}
          getTitle={language => t(`settings.languages.${language}`)}
          onChange={language => dispatch(appSettingsChanged({language}))}
        />
      </Field>
      <Field label={t('settings.country')}>
        <SegmentedControl
          label={t('settings.country')}
          values={['DE', 'AT']}
          selectedValue={settings.country}
          getTitle={country => t(`settings.countries.${country}`)}
          onChange={country => dispatch(appSettingsChanged({country}))}
        />
      </Field>
    </SectionCard>
  );
}
