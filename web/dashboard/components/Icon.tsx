export type Tone = 'primary' | 'success' | 'danger' | 'gold';

interface IconProps {
  /** An SVG path from `@mdi/js`. */
  path: string;
  size?: number;
}

export function Icon({ path, size = 18 }: IconProps) {
  return (
    <svg className="icon" width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}

export function IconTile({ tone, ...icon }: IconProps & { tone: Tone }) {
  return (
    <span className={`icon-tile tone-${tone}`}>
      <Icon {...icon} />
    </span>
  );
}
