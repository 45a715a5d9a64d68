import { ListRow, Tag } from '../../components';
import type { VisitTask } from './VisitTask';

interface VisitTaskRowProps {
  task: VisitTask;
  /** Omitted for a read-only row. */
  onPress?: () => void;
}

export function VisitTaskRow({
  task: { title, subtitle, icon, tone, tag },
  onPress,
}: VisitTaskRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      tone={tone}
      trailing={tag && <Tag {...tag} />}
      onPress={onPress}
    />
  );
}
