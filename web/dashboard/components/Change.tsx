import { useTranslation } from 'react-i18next';
import { NO_VALUE } from '../measureFormats';
import { usePage } from '../PageContext';

/** A change below this displays as 0.0, so it has no direction. */
const SMALLEST_VISIBLE_CHANGE = 0.0005;

interface ChangeProps {
  /** A fraction, or null if there is nothing to compare with. */
  value: number | null;
  unit?: 'percent' | 'points';
}

export function Change({ value, unit = 'percent' }: ChangeProps) {
  const { t } = useTranslation();
  const { formats } = usePage();
  if (value === null) {
    return <span className="muted">{NO_VALUE}</span>;
  }
  const magnitude = Math.abs(value);
  const text =
    unit === 'percent'
      ? formats.formatShare(magnitude)
      : t('dashboards.points', { value: formats.formatNumber(magnitude * 100, 1) });
  if (magnitude < SMALLEST_VISIBLE_CHANGE) {
    return <strong className="muted">{text}</strong>;
  }
  const isIncrease = value > 0;
  return (
    <strong className={isIncrease ? 'tone-success' : 'tone-danger'}>
      <span role="img" aria-label={t(isIncrease ? 'dashboards.up' : 'dashboards.down')}>
        {isIncrease ? '▲' : '▼'}
      </span>{' '}
      {text}
    </strong>
  );
}
