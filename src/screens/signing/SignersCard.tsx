import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Caption, Heading } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import { joinCaption } from '../../i18n/formats';
import { tones } from '../../theme';
import type { Schema } from '../../types/api';

function SignerMark({ status, isOpen }: { status: Schema<'Signer'>['status']; isOpen: boolean }) {
  const { t } = useTranslation();
  if (status === 'declined') return <Chip tone="danger" label={t('signing.declined')} />;
  if (status === 'pending')
    return isOpen ? (
      <Chip tone="warning" label={t('signing.pending')} />
    ) : (
      <Chip label={t('signing.notSigned')} />
    );
  return (
    <View accessible role="img" aria-label={t('signing.signed')}>
      <Icon name="check-circle" size={26} color={tones.success.text} />
    </View>
  );
}

function SignerRow({
  name,
  caption,
  ...mark
}: { name: string; caption?: string } & Parameters<typeof SignerMark>[0]) {
  return (
    <View role="group" aria-label={name}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        caption={caption}
        trailing={<SignerMark {...mark} />}
      />
    </View>
  );
}

export function SignersCard({ signRequest }: { signRequest: Schema<'SignRequest'> | null }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const userId = useAccount().data?.user.id;
  if (!signRequest) return null;
  const { mode, status, signers, signedCount, signerCount, earlierSignatures, verificationUrl } =
    signRequest;
  const isOpen = status === 'open';

  function describeSigner(
    { id, signedAt, isDue }: Schema<'Signer'>,
    index: number,
  ): string | undefined {
    if (signedAt) return joinCaption(t('signing.signed'), formatDateTime(signedAt));
    if (isDue) return id === userId ? t('signing.yourTurn') : t('signing.theirTurn');
    return isOpen ? t('signing.after', { name: signers[index - 1]?.displayName }) : undefined;
  }

  const openVerificationPage = (url: string): Promise<unknown> =>
    Linking.openURL(url).catch(() => showToast(t('errors.UNEXPECTED'), 'error'));

  return (
    <Card>
      <Row wrap justify="space-between">
        <Heading>
          {mode === 'sequential' && signerCount > 1
            ? t('signing.signersInOrder')
            : t('signing.signers')}
        </Heading>
        <Caption>{t('signing.progress', { signedCount, signerCount })}</Caption>
      </Row>
      {status === 'cancelled' && <Notice tone="warning" text={t('signing.cancelledNotice')} />}
      <View>
        {earlierSignatures.map(({ signerName, signedAt }, index) => (
          <SignerRow
            key={index}
            name={signerName}
            caption={joinCaption(t('signing.signedEarlier'), formatDateTime(signedAt))}
            status="signed"
            isOpen={false}
          />
        ))}
        {signers.map((signer, index) => (
          <SignerRow
            key={signer.id}
            name={signer.displayName}
            caption={describeSigner(signer, index)}
            status={signer.status}
            isOpen={isOpen}
          />
        ))}
      </View>
      {verificationUrl && (
        <Button
          variant="tinted"
          icon="shield-check-outline"
          label={t('signing.openVerification')}
          onPress={() => openVerificationPage(verificationUrl)}
        />
      )}
    </Card>
  );
}
