import {createContext, useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';

import {useRequiredContext} from '../../context/useRequiredContext';
import {AppButton, type ButtonVariant} from '../AppButton';
import {DoubleTapGuard} from '../DoubleTapGuard';
import {ListRow, type ListRowProps} from '../ListRow';
import {Sheet} from './Sheet';

interface Dialog {
  title: string;
  message?: string;
  /** The rows of a menu. */
  items?: ListRowProps[];
  /** The answers to a question, shown above the cancel button. */
  buttons?: {title: string; variant?: ButtonVariant; onPress(): void}[];
  cancelTitle?: string;
  onCancel?(): void;
}

type ShowDialog = (dialog: Dialog) => void;

const DialogContext = createContext<ShowDialog | null>(null);

interface DialogProviderProps {
  children: ReactNode;
}

// All dialogs share one modal, because iOS cannot present a modal while it dismisses another.
export function DialogProvider({children}: DialogProviderProps): ReactNode {
  const {t} = useTranslation();
  const [dialog, setDialog] = useState<Dialog | null>(null);

  const showDialog = useCallback((nextDialog: Dialog) => {
    Keyboard.dismiss();
    setDialog(nextDialog);
  }, []);

  const createCloseHandler = (callback?: () => void) => (): void => {
    setDialog(null);
    callback?.();
  };
  const handleCancel = createCloseHandler(dialog?.onCancel);

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Sheet
          title={dialog.title}
          message={dialog.message}
          onDismiss={handleCancel}
          buttons={
            <DoubleTapGuard contentKey={dialog.title} style={styles.buttons}>
              {dialog.buttons?.map(button => (
                <AppButton
                  key={button.title}
                  {...button}
                  onPress={createCloseHandler(button.onPress)}
                />
              ))}
              <AppButton
                title={dialog.cancelTitle ?? t('common.cancel')}
                variant="text"
                onPress={handleCancel}
              />
            </DoubleTapGuard>
          }>
          {dialog.items?.map((item, index) => (
            <ListRow
              key={index}
              {...item}
              onPress={createCloseHandler(item.onPress)}
            />
          ))}
        </Sheet>
      )}
    </DialogContext>
  );
}

/** Returns the function that opens a menu or a question. Any choice closes it. */
export function useShowDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}

const styles = StyleSheet.create({
  buttons: {gap: 8},
});
