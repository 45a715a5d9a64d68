import { buildImportSettings } from '../../../testing/imports';
import { assignField, listChoiceColumns, listMissingDefaults, mapValue } from './importSettings';

test('assigning a field takes it from the column that had it', () => {
  const settings = buildImportSettings({ columnFields: ['name', null] });

  expect(assignField(settings, 1, 'name').columnFields).toEqual([null, 'name']);
});

test('moving a field to another column drops its value mappings', () => {
  const settings = buildImportSettings({
    columnFields: ['tier', null],
    valueMappings: [{ field: 'tier', value: 'Gold', target: 'A' }],
  });

  expect(assignField(settings, 1, 'tier').valueMappings).toEqual([]);
});

test('mapping a value again replaces its target', () => {
  const settings = buildImportSettings({
    valueMappings: [{ field: 'tier', value: 'Gold', target: 'A' }],
  });

  const { valueMappings } = mapValue(settings, { field: 'tier', value: 'Gold', target: 'B' });

  expect(valueMappings).toEqual([{ field: 'tier', value: 'Gold', target: 'B' }]);
});

test('sales that only match existing records need no market', () => {
  const settings = buildImportSettings({ createsMissingRecords: false });
  settings.defaults.marketId = null;

  expect(listMissingDefaults('sales', settings)).toEqual(['distributorId']);
});

test('sales that only match existing records map only the distributor column', () => {
  const settings = buildImportSettings({
    columnFields: ['category', 'distributor'],
    createsMissingRecords: false,
  });

  expect(listChoiceColumns('sales', settings)).toEqual([{ field: 'distributor', columnIndex: 1 }]);
});
