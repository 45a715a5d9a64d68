import type { ReactNode } from 'react';
import { Card, type Span } from './Card';
import { Message } from './Message';

export interface Bar {
  key: string;
  name: string;
  value: number;
  /** The formatted value. */
  text: string;
  detail?: ReactNode;
  color: string;
  onClick?(): void;
}

interface BarCardProps {
  title: string;
  span: Span;
  caption?: string;
  bars: Bar[];
  /** The value of a full bar. The default is the largest value. */
  maximum?: number;
  emptyIcon: string;
  emptyText: string;
}

export function BarCard({ title, span, caption, bars, maximum, ...empty }: BarCardProps) {
  if (bars.length === 0) {
    return (
      <Card title={title} span={span}>
        <Message icon={empty.emptyIcon} text={empty.emptyText} />
      </Card>
    );
  }
  const fullValue = maximum ?? Math.max(...bars.map(bar => bar.value));
  return (
    <Card title={title} span={span} accessory={caption}>
      <ol className="bars">
        {bars.map(bar => (
          <li key={bar.key}>
            <BarRow bar={bar} fraction={bar.value > 0 ? bar.value / fullValue : 0} />
          </li>
        ))}
      </ol>
    </Card>
  );
}

function BarRow({ bar, fraction }: { bar: Bar; fraction: number }) {
  const Row = bar.onClick ? 'button' : 'div';
  return (
    <Row className="bar-row" onClick={bar.onClick}>
      <span className="bar-text">
        <span className="clamped" title={bar.name}>
          {bar.name}
        </span>
        {bar.detail && <span className="bar-detail muted">{bar.detail}</span>}
        <strong>{bar.text}</strong>
      </span>
      <span className="bar-track">
        <span className="bar-fill" style={{ width: `${fraction * 100}%`, background: bar.color }} />
      </span>
    </Row>
  );
}
