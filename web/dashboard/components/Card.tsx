import type { ReactNode } from 'react';

/** The share of the row that a card takes from tablet width up. */
export type Span = 'full' | 'wide' | 'half' | 'narrow';

interface CardProps {
  title: string;
  span: Span;
  /** A legend or a caption, shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({ title, span, accessory, children }: CardProps) {
  return (
    <section className={`card span-${span}`} aria-label={title}>
      <div className="card-header">
        <h2>{title}</h2>
        <div className="caption">{accessory}</div>
      </div>
      {children}
    </section>
  );
}
