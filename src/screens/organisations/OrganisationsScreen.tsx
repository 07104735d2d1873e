import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/Choices';
import { Notice } from '../../components/Notice';
import { QueryBody } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Heading } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useOptionalMembership } from '../../hooks/useMembership';
import { JoinByCode, JoinByName } from './JoinForms';
import { MembershipCard } from './MembershipCard';

type JoinMethod = 'name' | 'code';

/** The first screen of a user with no organisation, and the switcher of everyone else. */
export function OrganisationsScreen() {
  const { t } = useTranslation();
  const isMember = useOptionalMembership() !== null;
  const query = useAccount();
  const [method, setMethod] = useState<JoinMethod>('name');

  return (
    <Screen
      title={isMember ? t('organisations.title') : t('organisations.joinTitle')}
      leading={isMember ? 'back' : 'menu'}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryBody query={query}>
        {({ memberships }) => (
          <>
            {memberships.map(membership => (
              <MembershipCard key={membership.id} membership={membership} />
            ))}
            {memberships.length === 0 ? (
              <Notice text={t('organisations.intro')} />
            ) : (
              <Heading>{t('organisations.joinAnother')}</Heading>
            )}
            <SegmentedControl<JoinMethod>
              options={[
                { value: 'name', label: t('organisations.byName') },
                { value: 'code', label: t('organisations.joinCode') },
              ]}
              value={method}
              onChange={setMethod}
            />
            {method === 'name' ? <JoinByName /> : <JoinByCode />}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
