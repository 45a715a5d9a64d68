import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionMenu,
  Card,
  Fade,
  IconButton,
  ListRow,
  SwipeRow,
  Table,
  Text,
  type MenuAction,
  type TableColumn,
} from '../../../components';
import { useBreakpoint } from '../../../theme';

export interface NamedRow {
  id: string;
  name: string;
}

export interface RowRendering<Row> {
  /** The avatar, icon or checkbox before the name. */
  renderLeading(row: Row): ReactNode;
  /** The line below the name, in both layouts. */
  getCaption?(row: Row): string;
  /** What the table's `columns` say, as one line of a card. */
  getSummary(row: Row): string;
  renderTags(row: Row): ReactNode;
  columns: TableColumn<Row>[];
  getActions(row: Row): MenuAction[];
  onEdit(row: Row): void;
}

/** Swipeable cards on a narrow window, and a table on a wide one. */
export function AdminRows<Row extends NamedRow>({
  rows,
  renderLeading,
  getCaption,
  getSummary,
  renderTags,
  columns,
  getActions,
  onEdit,
}: RowRendering<Row> & { rows: readonly Row[] }) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();

  const renderMenu = (row: Row) => (
    <ActionMenu
      title={row.name}
      accessibilityLabel={t('admin.actionsFor', { name: row.name })}
      actions={[
        { label: t('common.actions.edit'), icon: 'pencil-outline', onPress: () => onEdit(row) },
        ...getActions(row),
      ]}
    />
  );
  const renderName = (row: Row) => (
    <View className="w-full flex-row items-center gap-3">
      {renderLeading(row)}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {row.name}
        </Text>
        {!!getCaption?.(row) && (
          <Text variant="secondary" numberOfLines={1}>
            {getCaption(row)}
          </Text>
        )}
      </View>
    </View>
  );
  const renderControls = (row: Row) => (
    <View className="flex-row">
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={t('admin.editRecord', { name: row.name })}
        onPress={() => onEdit(row)}
      />
      {renderMenu(row)}
    </View>
  );

  if (isWide) {
    const tableColumns: TableColumn<Row>[] = [
      { title: t('admin.name'), flex: 2.6, renderCell: renderName },
      ...columns,
      {
        title: t('admin.status'),
        renderCell: row => <View className="gap-1">{renderTags(row)}</View>,
      },
      { title: '', align: 'right', renderCell: renderControls },
    ];
    return <Table rows={rows} columns={tableColumns} getRowKey={row => row.id} />;
  }
  return rows.map(row => (
    <Fade key={row.id}>
      <SwipeRow
        actions={getActions(row).map(action => ({
          ...action,
          tone: action.isDestructive ? 'danger' : 'primary',
        }))}
      >
        <Card isPadded={false} className="flex-row items-center pl-4">
          {renderLeading(row)}
          <View className="-ml-1 flex-1">
            <ListRow
              title={row.name}
              subtitle={[getCaption?.(row), getSummary(row)].filter(Boolean).join('\n')}
              onPress={() => onEdit(row)}
              actions={renderMenu(row)}
            >
              <View className="mt-1.5 flex-row flex-wrap gap-1.5">{renderTags(row)}</View>
            </ListRow>
          </View>
        </Card>
      </SwipeRow>
    </Fade>
  ));
}
