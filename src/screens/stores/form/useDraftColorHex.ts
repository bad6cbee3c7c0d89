import {useWatch} from 'react-hook-form';

import {parseColorHex, type StoreFormValues} from '../../../domain/storeForm';
import {NO_STORE_COLOR} from '../../../theme/storeColors';

/** The color of the form's previews. It is gray while the color code is invalid. */
export function useDraftColorHex(): string {
  const color = useWatch<StoreFormValues, 'color'>({name: 'color'});
  return parseColorHex(color) ?? NO_STORE_COLOR;
}
