import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Fab,
  Screen,
  SearchField,
  type ButtonProps,
  type IconName,
} from '../../../components';
import { useSyncRefresh } from '../../../hooks';
import { useHasTableLayout } from '../useHasTableLayout';
import { AdminCards, AdminTable, type NamedRow, type RowRendering } from './AdminRows';
import { ReadOnlyNotice } from './ReadOnlyNotice';

const PAGE_SIZE = 30;

interface AdminListProps<Row> extends RowRendering<Row> {
  /** Names the list's texts under `admin`. */
  kind: 'users' | 'markets' | 'distributors' | 'suppliers' | 'products';
  icon: IconName;
  /** The rows that match `query` and `filters`. */
  rows: readonly Row[];
  /** True if the org has no record of this kind. */
  isEmpty: boolean;
  query: string;
  onQueryChange(query: string): void;
  onAdd(): void;
  /** Another way to fill the empty list. */
  emptyAlternative?: Pick<ButtonProps, 'label' | 'onPress'>;
  filters?: ReactNode;
  headerActions?: ReactNode;
  /** Replaces the add button. */
  footer?: ReactNode;
  /** The list's open sheets. */
  children?: ReactNode;
}

/** The searchable list that every Admin record type shares. */
export function AdminList<Row extends NamedRow>({
  kind,
  icon,
  rows,
  isEmpty,
  query,
  onQueryChange,
  onAdd,
  emptyAlternative,
  filters,
  headerActions,
  footer,
  children,
  ...rendering
}: AdminListProps<Row>) {
  const { t } = useTranslation();
  const hasTableLayout = useHasTableLayout();
  const pullChanges = useSyncRefresh();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const Rows = hasTableLayout ? AdminTable : AdminCards;
  const addAction = { label: t(`admin.${kind}.add`), icon: 'plus', onPress: onAdd } as const;
  const hasAddButton = !isEmpty && !footer;

  return (
    <Screen
      title={t(`admin.${kind}.title`)}
      width={hasTableLayout ? 'wide' : 'narrow'}
      onRefresh={pullChanges}
      actions={headerActions}
      footer={footer}
      fab={
        hasAddButton &&
        !hasTableLayout && <Fab accessibilityLabel={addAction.label} onPress={onAdd} />
      }
    >
      <ReadOnlyNotice />
      {isEmpty ? (
        <EmptyState
          icon={icon}
          title={t(`admin.${kind}.emptyTitle`)}
          message={t(`admin.${kind}.emptyMessage`)}
          action={addAction}
        >
          {emptyAlternative && <Button variant="text" {...emptyAlternative} />}
        </EmptyState>
      ) : (
        <>
          <View className="flex-row gap-3">
            <SearchField
              value={query}
              onChangeText={onQueryChange}
              placeholder={t(`admin.${kind}.search`)}
              className="flex-1"
            />
            {hasAddButton && hasTableLayout && <Button {...addAction} />}
          </View>
          {filters}
          {rows.length > 0 ? (
            <Rows rows={rows.slice(0, visibleCount)} {...rendering} />
          ) : (
            <EmptyState
              icon="magnify"
              title={t('admin.noMatchTitle')}
              message={t('admin.noMatchMessage')}
            />
          )}
        </>
      )}
      {rows.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('admin.showMore', { count: rows.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {children}
    </Screen>
  );
}
