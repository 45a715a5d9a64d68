import { Screen } from '../components';

export function UnbuiltScreen({ route }: { route: { name: string } }) {
  return <Screen title={route.name}>{null}</Screen>;
}
