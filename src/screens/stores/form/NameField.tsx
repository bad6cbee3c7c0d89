import {foldText, type Chain} from '@bonparat/contract';
import {useState, type ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AS_USER_INPUT} from '../../../components/useFormField';
import {AppInput} from '../../../components/AppInput';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {Field} from '../../../components/Field';
import {StoreAvatar} from '../../../components/StoreAvatar';
import {findChainColor, suggestChains} from '../../../domain/chainSuggestions';
import type {StoreFormValues} from '../../../domain/storeForm';
import {useAppSelector} from '../../../state/hooks';
import {TOUCH_TARGET} from '../../../theme/metrics';
import {useDraftColorHex} from './useDraftColorHex';
import {useStoreField} from './useStoreField';

interface NameFieldProps {
  autoFocus: boolean;
}

export function NameField({autoFocus}: NameFieldProps): ReactNode {
  const {t} = useTranslation();
  const {formState, getFieldState, setValue} =
    useFormContext<StoreFormValues>();
  const {value: name, error, onChange} = useStoreField('name');
  const colorHex = useDraftColorHex();
  const country = useAppSelector(state => state.appSettings.country);
  const isNameTaken = useAppSelector(
    state =>
      name !== formState.defaultValues?.name &&
      state.stores.some(store => foldText(store.name) === foldText(name)),
  );
  const [isTyped, setIsTyped] = useState(false);
  const chains = isTyped || name === '' ? suggestChains(name, country) : [];

  function handleChangeText(text: string): void {
    setIsTyped(true);
    onChange(text);
    const chainColor = findChainColor(text);
    const isNewStore = formState.defaultValues?.name === '';
    if (chainColor && isNewStore && !getFieldState('color').isDirty) {
      setValue('color', chainColor);
    }
  }

  function handleSelectChain(chain: Chain): void {
    setIsTyped(false);
    setValue('color', chain.colorHex, AS_USER_INPUT);
    onChange(chain.name);
  }

  return (
    <Field
      label={t('stores.name')}
      error={error}
      hint={isNameTaken ? t('stores.nameExists') : undefined}>
      <View style={styles.row}>
        <StoreAvatar
          store={{name: name.trim(), colorHex}}
          size={TOUCH_TARGET}
        />
        <View style={styles.input}>
          <AppInput
            label={t('stores.name')}
            value={name}
            placeholder={t('stores.namePlaceholder')}
            autoFocus={autoFocus}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            hasError={error !== undefined}
            onChangeText={handleChangeText}
          />
        </View>
      </View>
      {chains.length > 0 && (
        <ChipRow>
          {chains.map(chain => (
            <Chip
              key={chain.name}
              title={chain.name}
              label={t('stores.suggestion', {name: chain.name})}
              dotColorHex={chain.colorHex}
              onPress={() => handleSelectChain(chain)}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  input: {flex: 1},
});
