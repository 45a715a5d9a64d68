import { mdiArrowDown, mdiArrowUp, mdiChevronRight, mdiFilterOffOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { drillDown } from '../../../src/features/dashboards/drillDown';
import { sortRows, type SortDirection } from '../../../src/features/dashboards/sortRows';
import { DIMENSIONS, type Dimension } from '../../../src/features/dashboards/view';
import type { Group } from '../../../src/services/generatedApi';
import { usePage } from '../PageContext';
import { useGroupName } from '../useGroupName';
import { Icon } from './Icon';
import { Message } from './Message';

const PAGE_SIZE = 25;

export interface Column<Figures> {
  title: string;
  getValue(figures: Figures): number | null;
  render(figures: Figures): ReactNode;
}

interface BreakdownTableProps<Figures> {
  report: { groupBy: Dimension; totals: Figures; rows: Row<Figures>[]; rowCount: number };
  columns: Column<Figures>[];
}

type Row<Figures> = Group & { figures: Figures };

/** `columnIndex` 0 is the name column. */
interface Sort {
  columnIndex: number;
  direction: SortDirection;
}

export function BreakdownTable<Figures>({ report, columns }: BreakdownTableProps<Figures>) {
  const { t } = useTranslation();
  const { view, changeView } = usePage();
  const title = t(`dashboards.breakdown.title.${report.groupBy}`);
  return (
    <section className="card span-full" aria-label={title}>
      <div className="card-header table-header">
        <div>
          <h2>{title}</h2>
          <p className="caption">{t(`dashboards.breakdown.hint.${report.groupBy}`)}</p>
        </div>
        <div className="segments" role="group" aria-label={t('dashboards.breakdown.groupBy')}>
          {DIMENSIONS.map(dimension => (
            <button
              key={dimension}
              aria-pressed={dimension === report.groupBy}
              onClick={() => changeView({ ...view, groupBy: dimension })}
            >
              {t(`dashboards.dimensions.${dimension}`)}
            </button>
          ))}
        </div>
      </div>
      {report.rows.length > 0 ? (
        <SortableTable key={report.groupBy} report={report} columns={columns} />
      ) : (
        <Message icon={mdiFilterOffOutline} text={t('dashboards.empty.rows')} />
      )}
    </section>
  );
}

function SortableTable<Figures>({ report, columns }: BreakdownTableProps<Figures>) {
  const { t, i18n } = useTranslation();
  const { view, formats, changeView, openAccount } = usePage();
  const getGroupName = useGroupName();
  const [sort, setSort] = useState<Sort>({ columnIndex: 1, direction: 'descending' });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const dimension = report.groupBy;
  const titles = [t(`dashboards.dimensions.${dimension}`), ...columns.map(({ title }) => title)];
  const getName = (row: Row<Figures>) => getGroupName(dimension, row.name);
  const getSortValue = (row: Row<Figures>) =>
    sort.columnIndex === 0 ? getName(row) : columns[sort.columnIndex - 1].getValue(row.figures);
  const rows = sortRows(report.rows, getSortValue, sort.direction, i18n.language);

  function toggleSort(columnIndex: number) {
    const isAscending =
      columnIndex === sort.columnIndex ? sort.direction === 'descending' : columnIndex === 0;
    setSort({ columnIndex, direction: isAscending ? 'ascending' : 'descending' });
  }

  function selectRow({ id }: Row<Figures>) {
    if (dimension !== 'account') {
      changeView(drillDown(view, dimension, id));
    } else if (id) {
      openAccount(id);
    }
  }

  const renderCells = (figures: Figures) =>
    columns.map(column => <td key={column.title}>{column.render(figures)}</td>);

  return (
    <>
      <div className="table-scroller">
        <table className="breakdown">
          <thead>
            <tr>
              {titles.map((title, index) => (
                <HeaderCell
                  key={title}
                  title={title}
                  direction={index === sort.columnIndex ? sort.direction : undefined}
                  onClick={() => toggleSort(index)}
                />
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.slice(0, visibleCount).map(row => (
              <tr key={row.id}>
                <th scope="row">
                  <button className="link" title={getName(row)} onClick={() => selectRow(row)}>
                    <span className="clamped">{getName(row)}</span>
                    <Icon path={mdiChevronRight} size={16} />
                  </button>
                </th>
                {renderCells(row.figures)}
              </tr>
            ))}
          </tbody>
          {rows.length > 1 && (
            <tfoot>
              <tr>
                <th scope="row">{t('dashboards.breakdown.total')}</th>
                {renderCells(report.totals)}
              </tr>
            </tfoot>
          )}
        </table>
      </div>
      <p className="table-footer caption narrow-hint">{t('dashboards.breakdown.moreColumns')}</p>
      {visibleCount < rows.length && (
        <button
          className="table-footer text-button"
          onClick={() => setVisibleCount(visibleCount * 2)}
        >
          {t('dashboards.breakdown.showMore', {
            shown: formats.formatCount(visibleCount),
            total: formats.formatCount(rows.length),
          })}
        </button>
      )}
      {rows.length < report.rowCount && (
        <p className="table-footer caption">
          {t('dashboards.breakdown.truncated', {
            shown: formats.formatCount(rows.length),
            total: formats.formatCount(report.rowCount),
          })}
        </p>
      )}
    </>
  );
}

interface HeaderCellProps {
  title: string;
  direction?: SortDirection;
  onClick(): void;
}

function HeaderCell({ title, direction, onClick }: HeaderCellProps) {
  return (
    <th className="label" scope="col" aria-sort={direction}>
      <button onClick={onClick}>
        {title}
        {direction && (
          <Icon path={direction === 'ascending' ? mdiArrowUp : mdiArrowDown} size={14} />
        )}
      </button>
    </th>
  );
}
