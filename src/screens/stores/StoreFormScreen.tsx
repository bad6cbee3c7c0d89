import {useEffect, useLayoutEffect, useState, type ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import uuid from 'react-native-uuid';

import {AppButton} from '../../components/AppButton';
import {useDiscardGuard} from '../../components/dialogs/useDiscardGuard';
import {useWalletFullDialog} from '../../components/dialogs/useWalletFullDialog';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionCard} from '../../components/SectionCard';
import {useCloseAfterDeletion} from '../../components/useCloseAfterDeletion';
import type {StoreContent} from '../../domain/storeForm';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {selectStoreById} from '../../state/selectors';
import {saveStore} from '../../state/storeThunks';
import type {RootScreenProps} from '../../types/navigation';
import {returnToReceiptForm} from '../receiptForm/returnToReceiptForm';
import {ColorField} from './form/ColorField';
import {DeleteStoreButton} from './form/DeleteStoreButton';
import {LocationField} from './form/LocationField';
import {NameField} from './form/NameField';
import {useStoreForm} from './form/useStoreForm';

export function StoreFormScreen({
  navigation,
  route,
}: RootScreenProps<'StoreForm'>): ReactNode {
  const {
    storeId,
    initialName = '',
    isForReceiptForm,
    isAddingLocation = false,
  } = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showWalletFullDialog = useWalletFullDialog();
  // The id is fixed when the form opens, so a double tap on Save cannot add two stores.
  const [recordId] = useState(() => storeId ?? uuid.v4());
  const [locationOffset, setLocationOffset] = useState(0);
  const [isLocationAnchored, setIsLocationAnchored] =
    useState(isAddingLocation);
  const editedStore = useAppSelector(state => selectStoreById(state, storeId));
  const isDeleted = storeId !== undefined && editedStore === null;
  const form = useStoreForm(editedStore, initialName);
  const {isDirty, isValid} = form.formState;
  const {trigger} = form;
  const {disableGuard} = useDiscardGuard(isDirty && !isDeleted);
  useCloseAfterDeletion(isDeleted);

  // An imported address can be too long, and must say why it disables Save.
  useEffect(() => {
    trigger('location');
  }, [trigger]);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        editedStore && <DeleteStoreButton store={editedStore} />,
    });
  }, [editedStore, navigation]);

  function closeForm(): void {
    disableGuard();
    if (isForReceiptForm) {
      returnToReceiptForm(navigation, {createdStoreId: recordId});
    } else {
      navigation.goBack();
    }
  }

  function handleSave(content: StoreContent): void {
    if (!dispatch(saveStore(content, recordId))) {
      showWalletFullDialog();
    } else if (navigation.isFocused()) {
      closeForm();
    }
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen
        // With the search field at the top, its results fit above the keyboard.
        anchorOffset={isLocationAnchored ? locationOffset : undefined}
        footer={
          <AppButton
            title={t('common.save')}
            isDisabled={!isValid}
            onPress={form.handleSubmit(handleSave)}
          />
        }>
        <SectionCard>
          <NameField autoFocus={storeId === undefined && initialName === ''} />
          <ColorField />
        </SectionCard>
        <View onLayout={event => setLocationOffset(event.nativeEvent.layout.y)}>
          <SectionCard>
            <LocationField onSearchFocusChange={setIsLocationAnchored} />
          </SectionCard>
        </View>
      </ScrollScreen>
    </FormProvider>
  );
}
