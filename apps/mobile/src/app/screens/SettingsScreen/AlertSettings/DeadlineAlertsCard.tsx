import { ALERT_SCOPES, type UserSettings } from '@kkachi/api';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../../components/Card';
import { CardRow } from '../../../components/Card/CardRow';
import { Bone, Skeleton } from '../../../components/Skeleton';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAccount } from '../../../stores/useAccount';
import { useMissingPermission } from '../../../stores/useMissingPermission';
import { ChoiceRow } from '../ChoiceRow';
import { LeadDayChips } from './LeadDayChips';

export const DeadlineAlertsCard = (): ReactNode => {
  const { t } = useTranslation(['alerts', 'common']);
  const { settings, permission } = useAccount().alerts;
  const { data, error, isFetching } = useQuery(settings.user.options);
  const pending = useStore(settings.choices.store);
  const missing = useMissingPermission('deadlines');

  if (!data) {
    return (
      <Card heading={t('deadlines.heading')}>
        {error && !isFetching ? (
          <CardRow kind="action" label={t('loadFailed')} value={t('common:retry')} onPress={settings.user.refresh} />
        ) : (
          <Skeleton style={styles.skeleton}>
            <Bone width="40%" height={18} />
            <Bone width="80%" height={30} />
            <Bone width="55%" height={18} />
          </Skeleton>
        )}
      </Card>
    );
  }

  const { alertsEnabled, alertLeadDays, alertScope }: UserSettings = Object.assign({}, data, ...Object.values(pending));
  const { choose } = settings.choices;
  const turn = (on: boolean): void => {
    if (on !== alertsEnabled) choose('alertsEnabled', { alertsEnabled: on });
    if (on && missing) void permission.seek('deadlines');
  };

  return (
    <Card
      heading={t('deadlines.heading')}
      footnote={alertsEnabled && alertLeadDays.length === 0 ? t('deadlines.noLeadDays') : undefined}
    >
      <SwitchRow
        label={t('channel.deadlines')}
        on={alertsEnabled && !missing}
        status={missing && t(`permission.${missing}.status`)}
        onChange={turn}
      />
      {alertsEnabled && (
        <LeadDayChips chosen={alertLeadDays} onChange={(days) => choose('alertLeadDays', { alertLeadDays: days })} />
      )}
      {alertsEnabled && (
        <ChoiceRow
          title={t('deadlines.scope.title')}
          choices={ALERT_SCOPES}
          chosen={alertScope}
          labelOf={(scope) => t(`deadlines.scope.${scope}`)}
          onChoose={(scope) => choose('alertScope', { alertScope: scope })}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ skeleton: { gap: 28, padding: 16 } });
