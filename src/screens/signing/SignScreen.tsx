import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { getVisibleData, QueryBody, ScrollBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState, Skeleton } from '../../components/States';
import { useAccount } from '../../hooks/useAccount';
import { useDocument } from '../../hooks/useDocuments';
import { useIsOnline } from '../../hooks/useServices';
import { useSavedSignature } from '../../hooks/useSignatures';
import type { RootScreenProps } from '../../navigation/routes';
import { SignFlow } from './SignFlow';

export function SignScreen({ navigation, route }: RootScreenProps<'Sign'>) {
  const { t } = useTranslation();
  const { documentId, signRequestId } = route.params;
  const query = useDocument(documentId);
  const savedSignature = useSavedSignature();
  const userId = useAccount().data?.user.id;
  const isOnline = useIsOnline();

  const document = getVisibleData(query);
  const signRequest =
    document?.signRequest?.id === signRequestId ? document.signRequest : undefined;
  const signer = signRequest?.signers.find(({ id, isDue }) => id === userId && isDue);
  const file = document?.attachments.find(({ id }) => id === signRequest?.currentFileId);
  // If the saved signature cannot be loaded, the signer draws a new one.
  const isLoadingSavedSignature = isOnline && !savedSignature.isFetched && !savedSignature.data;

  if (document && signRequest && signer && file && !isLoadingSavedSignature)
    return (
      <SignFlow
        {...{ document, signRequest, signer, file }}
        savedStrokes={savedSignature.data?.strokes ?? null}
        dataUpdatedAt={query.dataUpdatedAt}
      />
    );

  return (
    <Screen title={t('documents.actions.sign')} leading="close" dataUpdatedAt={query.dataUpdatedAt}>
      {isLoadingSavedSignature ? (
        <ScrollBody>
          <Skeleton cardCount={2} />
        </ScrollBody>
      ) : (
        <QueryBody query={query}>
          {() => (
            <EmptyState
              icon="draw-pen"
              title={t('signing.closedTitle')}
              text={t('signing.closedText')}
            >
              <Button label={t('common.back')} onPress={navigation.goBack} />
            </EmptyState>
          )}
        </QueryBody>
      )}
    </Screen>
  );
}
