import { isBelowMinimum } from '@kkachi/mobile/entities/appVersion.ts';
import { version as appVersion } from '@kkachi/mobile/package.json';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { MinVersion, MorningJobResult } from '../../panel/contract';
import { Section, StatusText, SwitchRow } from './controls';
import { requestPanel } from './requestPanel';

const NEXT_MAJOR_VERSION = `${parseInt(appVersion) + 1}.0.0`;
const NO_MIN_VERSION = '0.0.0';

const describeJobResult = (result: MorningJobResult | undefined): string => {
  if (!result) return 'Sends today’s deadline alerts.';
  if (result.alertCount === 0) return 'Nothing left to send. Save a post that closes tomorrow, then run it again.';
  return result.alertCount === 1 ? 'Sent 1 alert.' : `Sent ${result.alertCount} alerts across all accounts.`;
};

export const ServerControls = ({ onMinVersionChange }: { onMinVersionChange: () => void }): ReactNode => {
  const morningJob = useMutation({ mutationFn: () => requestPanel<MorningJobResult>('POST', '/morning-job') });
  const minVersion = useQuery({
    queryKey: ['minVersion'],
    queryFn: () => requestPanel<MinVersion>('GET', '/min-version'),
  });
  const minVersionUpdate = useMutation({
    mutationFn: (version: string) => requestPanel('PUT', '/min-version', { version }),
    onSuccess: async () => {
      await minVersion.refetch();
      onMinVersionChange();
    },
  });

  return (
    <Section title="Server">
      <div className="panel-row">
        <div>
          09:00 job
          <StatusText message={describeJobResult(morningJob.data)} error={morningJob.error} />
        </div>
        <button disabled={morningJob.isPending} onClick={() => morningJob.mutate()}>
          Run now
        </button>
      </div>
      <SwitchRow
        label="Force an update"
        checked={isBelowMinimum(appVersion, minVersion.data?.version ?? NO_MIN_VERSION)}
        disabled={minVersion.isPending || minVersionUpdate.isPending}
        onChange={(checked) => minVersionUpdate.mutate(checked ? NEXT_MAJOR_VERSION : NO_MIN_VERSION)}
      />
      {minVersionUpdate.isError && (
        <div className="panel-row">
          <StatusText error={minVersionUpdate.error} />
        </div>
      )}
    </Section>
  );
};
