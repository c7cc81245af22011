import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { PANEL_PATH } from '../../panel/contract';
import { systemSettings } from '../system/systemSettings';
import { Section, SwitchRow } from './controls';

export const PhoneControls = ({ onRestartApp }: { onRestartApp: () => void }): ReactNode => {
  const { offline, textScale } = useStore(systemSettings);

  // While this stream is open, the API and the campus site drop this browser's connections.
  useEffect(() => {
    if (!offline) return;
    const outageStream = new EventSource(`${PANEL_PATH}/outage`);
    return () => outageStream.close();
  }, [offline]);

  return (
    <Section title="Phone">
      <SwitchRow
        label="Airplane mode"
        checked={offline}
        onChange={(checked) => systemSettings.setState({ offline: checked })}
      />
      <SwitchRow
        label="Text at 200%"
        checked={textScale > 1}
        onChange={(checked) => systemSettings.setState({ textScale: checked ? 2 : 1 })}
      />
      <div className="panel-row">
        Cold start
        <button onClick={onRestartApp}>Restart app</button>
      </div>
    </Section>
  );
};
