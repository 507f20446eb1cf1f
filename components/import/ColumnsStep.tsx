import { useState, type PropsWithChildren } from 'react';

import { describeMissingChoice, setColumnRole } from '../../services/import/columns/columnChoices';
import type { ColumnRole } from '../../services/import/columns/columnRoles';
import {
  buildTable,
  HEADER_SEARCH_ROW_COUNT,
  listBodyRows,
  type Table,
} from '../../services/import/columns/table';
import { getCellText, quoteText } from '../../services/import/sheet';
import { waitForRender } from '../../services/tasks/waitForRender';
import { AppButton } from '../ui/AppButton';
import { ErrorNotice, Notice } from '../ui/Notice';
import { PickerField } from '../ui/PickerField';
import { SectionHeader } from '../ui/SectionHeader';
import { useAsyncAction } from '../ui/useAsyncAction';
import { ColumnList } from './ColumnList';
import { SheetChoices } from './SheetChoices';
import { StepScreen } from './StepScreen';

interface ColumnsStepProps {
  sourceName: string;
  tables: Table[];
  roles: readonly ColumnRole[];
  requiredRoles: readonly ('cableId' | 'result')[];
  onChange: (tables: Table[]) => void;
  /** Reads the rows. A `UserError` that it throws is shown. */
  onContinue: () => void;
  onBack: () => void;
}

function listHeaderRowOptions({ sheet }: Table) {
  const rowOptions = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => ({
    value: index,
    title: `Row ${row.rowNumber}`,
    description: quoteText(row.cells.map(getCellText).filter(Boolean).join(', ')),
  }));
  return [{ value: null, title: 'No header row' }, ...rowOptions];
}

/** `children` are the options below the columns. */
export function ColumnsStep({
  sourceName,
  tables,
  roles,
  requiredRoles,
  onChange,
  onContinue,
  onBack,
  children,
}: PropsWithChildren<ColumnsStepProps>) {
  const { runAction, isPending, errorMessage } = useAsyncAction();
  const [chosenSheet, setChosenSheet] = useState<Table['sheet']>();
  const includedTables = tables.filter(({ isIncluded }) => isIncluded);
  const shownTable = includedTables.find(({ sheet }) => sheet === chosenSheet) ?? includedTables[0];
  const missingChoice = describeMissingChoice(tables, requiredRoles);

  function replaceTable(nextTable: Table): void {
    onChange(tables.map((table) => (table.sheet === nextTable.sheet ? nextTable : table)));
  }

  function toggleSheet(sheetIndex: number): void {
    const table = tables[sheetIndex];
    if (!table) return;
    replaceTable({ ...table, isIncluded: !table.isIncluded });
    setChosenSheet(table.sheet);
  }

  return (
    <StepScreen
      title="Check the columns"
      subtitle={sourceName}
      onBack={onBack}
      footer={
        <>
          {missingChoice && <Notice tone="attention">{missingChoice}</Notice>}
          <ErrorNotice message={errorMessage} />
          <AppButton
            label="Preview"
            busy={isPending}
            disabled={missingChoice !== null}
            onPress={() => runAction(() => waitForRender().then(onContinue))}
          />
        </>
      }
    >
      <SheetChoices
        sheets={tables.map((table) => ({
          ...table.sheet,
          isIncluded: table.isIncluded,
          rowCount: listBodyRows(table).length,
        }))}
        onToggle={toggleSheet}
      />
      {shownTable && (
        <>
          {tables.length > 1 && <SectionHeader title="Columns" />}
          {includedTables.length > 1 && (
            <PickerField
              label="Sheet"
              options={includedTables.map(({ sheet }) => ({
                value: sheet,
                title: sheet.name ?? '',
              }))}
              value={shownTable.sheet}
              onChange={setChosenSheet}
            />
          )}
          <PickerField
            label="Header row"
            options={listHeaderRowOptions(shownTable)}
            value={shownTable.headerRowIndex}
            onChange={(rowIndex) => replaceTable(buildTable(shownTable.sheet, rowIndex, roles))}
          />
          <ColumnList
            table={shownTable}
            roles={roles}
            onChangeRole={(columnIndex, role) =>
              onChange(setColumnRole(tables, shownTable, columnIndex, role))
            }
          />
          {children}
        </>
      )}
    </StepScreen>
  );
}
