import '../system/system.css';

import type { ReactNode } from 'react';

export const Section = ({ title, children }: { title: string; children: ReactNode }): ReactNode => (
  <section aria-label={title}>
    <h2>{title}</h2>
    <div className="panel-card">{children}</div>
  </section>
);

type SwitchRowProps = { label: string; checked: boolean; disabled?: boolean; onChange: (checked: boolean) => void };

export const SwitchRow = ({ label, checked, disabled, onChange }: SwitchRowProps): ReactNode => (
  <label className="panel-row">
    {label}
    <input
      type="checkbox"
      role="switch"
      className="switch"
      checked={checked}
      disabled={disabled}
      onChange={({ target }) => onChange(target.checked)}
    />
  </label>
);

/** Shows `error` when there is one, and `message` otherwise. */
export const StatusText = ({ message, error }: { message?: string; error: Error | null }): ReactNode => (
  <small role="status" className={error ? 'panel-error' : undefined}>
    {error?.message ?? message}
  </small>
);
