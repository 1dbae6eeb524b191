import {
  AlertDialog,
  AlertDialogBackdrop,
  AlertDialogBody,
  AlertDialogContent,
  AlertDialogFooter,
} from '@gluestack-ui/themed';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useLastNonNull } from '@/hooks/useLastNonNull';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';

/** Shows the question that is pending in the confirmation store. */
export function ConfirmationDialog() {
  const { pendingRequest, answerRequest } = useStore(useStores().confirmations);
  const request = useLastNonNull(pendingRequest);
  if (request === null) {
    return null;
  }

  return (
    <AlertDialog
      isOpen={pendingRequest !== null}
      onClose={() => answerRequest(false)}
    >
      <AlertDialogBackdrop />
      <AlertDialogContent>
        <AlertDialogBody>
          <AppText role="heading" variant="heading" style={styles.title}>
            {request.title}
          </AppText>
          <AppText color="textSecondary">{request.message}</AppText>
        </AlertDialogBody>
        <AlertDialogFooter>
          <Button
            label={request.confirmLabel}
            color={request.isDestructive ? 'error' : 'accent'}
            onPress={() => answerRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="outline"
            color="textSecondary"
            onPress={() => answerRequest(false)}
          />
        </AlertDialogFooter>
      </AlertDialogContent>
    </AlertDialog>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
});
