import { IconTile, type Tone } from './Icon';

interface MessageProps {
  icon: string;
  title?: string;
  text: string;
  tone?: Tone;
  action?: { label: string; onClick(): void };
}

/** An empty or error state. */
export function Message({ icon, title, text, tone = 'primary', action }: MessageProps) {
  return (
    <div className="message" role={tone === 'danger' ? 'alert' : undefined}>
      <IconTile path={icon} tone={tone} size={28} />
      {title && <h2>{title}</h2>}
      <p>{text}</p>
      {action && (
        <button className="text-button" onClick={action.onClick}>
          {action.label}
        </button>
      )}
    </div>
  );
}
