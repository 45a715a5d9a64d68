import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  ActionMenu,
  Card,
  Fade,
  ListRow,
  SwipeRow,
  Table,
  Tag,
  Text,
  type MenuAction,
  type TableColumn,
} from '../../../components';
import type { RowTag } from './rowTags';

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
  /** A false entry is skipped. */
  getTags(row: Row): (RowTag | false)[];
  columns: TableColumn<Row>[];
  getActions(row: Row): MenuAction[];
  onEdit(row: Row): void;
  /** Puts the rows in selection mode, in which they have no actions. */
  onSelect?(row: Row): void;
}

type RowsProps<Row> = RowRendering<Row> & { rows: readonly Row[] };

function TagList({ tags, className }: { tags: RowTag[]; className: string }) {
  return (
    tags.length > 0 && (
      <View className={className}>
        {tags.map(({ label, tone, icon }) => (
          <Tag key={label} label={label} tone={tone} icon={icon} />
        ))}
      </View>
    )
  );
}

function RowMenu({
  name,
  actions,
  onEdit,
}: {
  name: string;
  actions: MenuAction[];
  onEdit(): void;
}) {
  const { t } = useTranslation();
  return (
    <ActionMenu
      title={name}
      accessibilityLabel={t('admin.actionsFor', { name })}
      actions={[
        { label: t('common.actions.edit'), icon: 'pencil-outline', onPress: onEdit },
        ...actions,
      ]}
    />
  );
}

export function AdminTable<Row extends NamedRow>({
  rows,
  renderLeading,
  getCaption,
  getTags,
  columns,
  getActions,
  onEdit,
  onSelect,
}: RowsProps<Row>) {
  const { t } = useTranslation();

  const renderName = (row: Row) => (
    <View className="w-full flex-row items-center gap-3">
      {renderLeading(row)}
      <Pressable
        role="button"
        onPress={() => (onSelect ?? onEdit)(row)}
        className="-mx-2 min-h-11 flex-1 justify-center rounded-field px-2 active:opacity-60"
      >
        <Text variant="bodyStrong" color="primary" numberOfLines={2}>
          {row.name}
        </Text>
        {getCaption && (
          <Text variant="secondary" numberOfLines={1}>
            {getCaption(row)}
          </Text>
        )}
      </Pressable>
    </View>
  );

  const renderStatus = (row: Row) => (
    <TagList
      tags={getTags(row).filter(tag => tag !== false)}
      className="max-w-full flex-row flex-wrap gap-1"
    />
  );

  const renderControls = (row: Row) =>
    !onSelect && <RowMenu name={row.name} actions={getActions(row)} onEdit={() => onEdit(row)} />;

  return (
    <Table
      rows={rows}
      getRowKey={row => row.id}
      columns={[
        { title: t('admin.name'), flex: 2.4, renderCell: renderName },
        ...columns,
        { title: t('admin.status'), flex: 1.5, renderCell: renderStatus },
        { title: '', flex: 0.4, align: 'right', renderCell: renderControls },
      ]}
    />
  );
}

export function AdminCards<Row extends NamedRow>({
  rows,
  renderLeading,
  getCaption,
  getSummary,
  getTags,
  getActions,
  onEdit,
  onSelect,
}: RowsProps<Row>) {
  return rows.map(row => {
    const actions = onSelect ? [] : getActions(row);
    const tags = getTags(row)
      .filter(tag => tag !== false)
      .filter(tag => !tag.isDefault);
    return (
      <Fade key={row.id}>
        <SwipeRow
          actions={actions.map(action => ({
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
                onPress={() => (onSelect ?? onEdit)(row)}
                trailing={null}
                actions={
                  !onSelect && (
                    <RowMenu name={row.name} actions={actions} onEdit={() => onEdit(row)} />
                  )
                }
              >
                <TagList tags={tags} className="mt-1.5 flex-row flex-wrap gap-1.5" />
              </ListRow>
            </View>
          </Card>
        </SwipeRow>
      </Fade>
    );
  });
}
