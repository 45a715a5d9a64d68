import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePage } from '../PageContext';
import { IconTile, type Tone } from './Icon';

interface StatProps {
  icon: string;
  tone: Tone;
  label: string;
  /** Null shows "No data". */
  value: string | null;
  /** Up to two `StatDetail` elements. */
  children: ReactNode;
}

export function Stat({ icon, tone, label, value, children }: StatProps) {
  const { t } = useTranslation();
  return (
    <section className="card stat" aria-label={label}>
      <div className="stat-header">
        <IconTile path={icon} tone={tone} />
        <h2 className="label">{label}</h2>
      </div>
      <p className="stat-value">{value ?? <span className="muted">{t('common.noData')}</span>}</p>
      <div className="stat-footer">{children}</div>
    </section>
  );
}

export function StatDetail({ value, label }: { value?: ReactNode; label?: string }) {
  return (
    <span>
      <strong>{value}</strong> <span className="muted">{label}</span>
    </span>
  );
}

type CountName =
  'accounts' | 'visits' | 'flagged' | 'counted' | 'done' | 'remaining' | 'covered' | 'overdue';

export function CountDetail({ name, count }: { name: CountName; count: number }) {
  const { t } = useTranslation();
  const { formatCount } = usePage().formats;
  return (
    <StatDetail value={formatCount(count)} label={t(`dashboards.details.${name}`, { count })} />
  );
}

export function StatRow({ children }: { children: ReactNode }) {
  return <div className="stats span-full">{children}</div>;
}
