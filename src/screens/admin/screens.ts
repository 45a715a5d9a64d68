export { AdminScreen } from './AdminScreen';
export { DistributorsScreen } from './companies/DistributorsScreen';
export { SuppliersScreen } from './companies/SuppliersScreen';
export { MarketsScreen } from './markets/MarketsScreen';
export { ProductsScreen } from './products/ProductsScreen';
export { SettingsScreen } from './SettingsScreen';
export { UsersScreen } from './users/UsersScreen';
