import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import { colors, tones } from '../../theme';

export function GreetingCard({ taskCount, children }: { taskCount: number; children?: ReactNode }) {
  const { t } = useTranslation();
  const { getDate, formatDate } = useFormats();
  const name = useAccount().data?.user.displayName;
  return (
    <Card>
      <Column>
        <Text variant="small" weight="medium" color={tones.success.text}>
          {t('home.greeting', { name })}
        </Text>
        <Text variant="title" color={colors.primary}>
          {taskCount > 0 ? t('home.taskCount', { count: taskCount }) : t('home.noTasks')}
        </Text>
        <Caption>{formatDate(getDate(), 'longDate')}</Caption>
      </Column>
      {children}
    </Card>
  );
}
