import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Card } from './Card';
import { joinClasses } from './joinClasses';
import { Text } from './Text';

export interface TableColumn<Row> {
  title: string;
  /** A string result is rendered as body text. */
  renderCell: (row: Row) => ReactNode;
  align?: 'left' | 'right';
  /** Share of the table's width; defaults to 1. */
  flex?: number;
}

interface TableProps<Row> {
  columns: TableColumn<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row, index: number) => string;
  onRowPress?: (row: Row) => void;
  title?: string;
  caption?: string;
}

/** Minimum width in dp per unit of `flex`; a narrower table scrolls horizontally. */
const MIN_COLUMN_WIDTH = 88;
const ROW_CLASSES = 'min-h-12 flex-row items-center gap-3 border-t border-border px-4 py-2';

function Cell<Row>({ column, children }: { column: TableColumn<Row>; children: ReactNode }) {
  return (
    <View
      className={column.align === 'right' ? 'items-end' : 'items-start'}
      style={{ flex: column.flex ?? 1 }}
    >
      {typeof children === 'string' ? <Text className="max-w-full">{children}</Text> : children}
    </View>
  );
}

export function Table<Row>({
  columns,
  rows,
  getRowKey,
  onRowPress,
  title,
  caption,
}: TableProps<Row>) {
  const minWidth = columns.reduce((sum, column) => sum + (column.flex ?? 1) * MIN_COLUMN_WIDTH, 0);
  return (
    <Card isPadded={false} title={title} caption={caption}>
      <ScrollView
        horizontal
        contentContainerClassName="w-full"
        contentContainerStyle={{ minWidth }}
      >
        <View className="flex-1">
          <View className="flex-row items-center gap-3 px-4 py-3">
            {columns.map((column, columnIndex) => (
              <Cell key={columnIndex} column={column}>
                <Text variant="label">{column.title}</Text>
              </Cell>
            ))}
          </View>
          {rows.map((row, rowIndex) => {
            const cells = columns.map((column, columnIndex) => (
              <Cell key={columnIndex} column={column}>
                {column.renderCell(row)}
              </Cell>
            ));
            return onRowPress ? (
              <Pressable
                key={getRowKey(row, rowIndex)}
                role="button"
                onPress={() => onRowPress(row)}
                className={joinClasses(ROW_CLASSES, 'hover:bg-muted/5 active:opacity-60')}
              >
                {cells}
              </Pressable>
            ) : (
              <View key={getRowKey(row, rowIndex)} className={ROW_CLASSES}>
                {cells}
              </View>
            );
          })}
        </View>
      </ScrollView>
    </Card>
  );
}
