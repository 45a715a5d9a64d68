import type { SortableListProps } from '../../../components/SortableList';
import type { Stop } from '../../../features/plan/stops';
import type { PlainDate } from '../../../utils/plainDates';

export interface DayProps extends Pick<SortableListProps<Stop>, 'scrollRef'> {
  date: PlainDate;
  today: PlainDate;
  stops: Stop[];
  onAdd: () => void;
  onOpenStop: (stopId: string) => void;
}
