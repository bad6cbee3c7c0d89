import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Field} from '../../components/Field';
import {findStoresByName} from '../../domain/recognizedValues';
import {getDistinctStoreName} from '../../domain/storeLabels';
import {useAppSelector} from '../../state/hooks';
import {selectStoresByRecentUse} from '../../state/selectors';
import type {RootNavigation} from '../../types/navigation';
import {joinParts} from '../../utils/joinParts';
import {useReceiptField} from './useReceiptField';

const COLLAPSED_STORE_COUNT = 6;

interface StoreFieldProps {
  /** The store name that recognition read from the photo. */
  recognizedName: string | null;
}

export function StoreField({recognizedName}: StoreFieldProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const stores = useAppSelector(selectStoresByRecentUse);
  const {value: storeId, onChange} = useReceiptField('storeId');
  const [isExpanded, setIsExpanded] = useState(false);

  const matchingStores = findStoresByName(stores, recognizedName ?? '');
  const newStoreName =
    matchingStores.length === 0 ? recognizedName ?? undefined : undefined;
  const visibleStores = [...new Set([...matchingStores, ...stores])].filter(
    (store, index) =>
      isExpanded || index < COLLAPSED_STORE_COUNT || store.id === storeId,
  );
  const hiddenCount = stores.length - visibleStores.length;
  const needsBranchChoice = matchingStores.length > 1 && storeId === null;

  function handleNewStore(): void {
    // The next screen would not notice a keyboard that is open already.
    Keyboard.dismiss();
    navigation.navigate('StoreForm', {
      initialName: recognizedName ?? undefined,
      isForReceiptForm: true,
    });
  }

  return (
    <Field
      label={t('receiptForm.store')}
      hint={needsBranchChoice ? t('receiptForm.chooseBranch') : undefined}>
      <ChipRow>
        {visibleStores.map(store => (
          <Chip
            key={store.id}
            title={getDistinctStoreName(store, stores)}
            role="radio"
            isSelected={store.id === storeId}
            icon={store.id === storeId ? 'check' : undefined}
            dotColorHex={store.colorHex}
            onPress={() => onChange(store.id === storeId ? null : store.id)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            title={t('receiptForm.moreStores', {count: hiddenCount})}
            icon="expand-more"
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Chip
          title={joinParts([t('receiptForm.newStore'), newStoreName], ': ')}
          icon="add"
          variant="action"
          onPress={handleNewStore}
        />
      </ChipRow>
    </Field>
  );
}
