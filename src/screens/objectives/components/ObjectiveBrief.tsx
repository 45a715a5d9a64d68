import { Card, Text } from '../../../components';
import type { Objective } from '../../../features/objectives/objectives';
import { ObjectiveTags } from './ObjectiveTags';

/** A longer title can exceed the two lines that a phone's header has for it. */
const MAX_HEADER_TITLE_LENGTH = 50;

export function ObjectiveBrief({ objective }: { objective: Objective }) {
  const { title, description } = objective;
  return (
    <Card>
      {title.length > MAX_HEADER_TITLE_LENGTH && <Text variant="bodyStrong">{title}</Text>}
      {!!description && <Text>{description}</Text>}
      <ObjectiveTags objective={objective} />
    </Card>
  );
}
