import type { FileProfile, ImportJobRead, ImportSettings } from '../src/services/generatedApi';
import { MARKET_ID, USER_ID } from './records';

export function buildImportSettings(fields: Partial<ImportSettings> = {}): ImportSettings {
  return {
    columnFields: ['name', null],
    defaults: {
      marketId: MARKET_ID,
      distributorId: null,
      supplierId: null,
      channel: 'off_premise',
      tier: 'C',
      category: 'spirits',
      sizeMl: 750,
      unitsPerCase: 12,
    },
    valueMappings: [],
    createsMissingRecords: true,
    dateOrder: null,
    decimalMark: null,
    ...fields,
  };
}

export const FILE_PROFILE: FileProfile = {
  rowCount: 2,
  columns: [
    { header: 'Outlet', sampleValues: ['Anchor', 'Beacon'] },
    { header: 'Where', sampleValues: ['1 Elm St', '2 Oak St'] },
  ],
  sheetNames: [],
  isMappingRemembered: false,
  fields: ['name', 'address'],
  requiredFieldGroups: [['name']],
};

export function buildImportJob(fields: Partial<ImportJobRead> = {}): ImportJobRead {
  return {
    id: 'import-1',
    kind: 'accounts',
    status: 'draft',
    fileName: 'outlets.csv',
    sheetName: null,
    userId: USER_ID,
    createdAt: '2026-03-31T15:00:00Z',
    finishedAt: null,
    progress: 0,
    profile: FILE_PROFILE,
    settings: buildImportSettings(),
    summary: null,
    undoSummary: null,
    problem: null,
    ...fields,
  };
}
