import type {
  ChoiceField,
  FileProfile,
  ImportField,
  ImportKind,
  ImportSettings,
  ValueMapping,
} from '../../services/generatedApi';

const CHOICE_FIELDS = ['market', 'distributor', 'channel', 'tier', 'owner', 'category'] as const;

/** Maps a column to `field`, which leaves the column that had it. */
export function assignField(
  settings: ImportSettings,
  columnIndex: number,
  field: ImportField | null,
): ImportSettings {
  const previousField = settings.columnFields[columnIndex];
  if (field === previousField) return settings;
  return {
    ...settings,
    columnFields: settings.columnFields.map((current, index) =>
      index === columnIndex ? field : current === field ? null : current,
    ),
    valueMappings: settings.valueMappings.filter(
      mapping => mapping.field !== field && mapping.field !== previousField,
    ),
  };
}

/** Returns the groups of required fields of which no column holds any. */
export function listUnmappedGroups(
  profile: FileProfile,
  settings: ImportSettings,
): ImportField[][] {
  return profile.requiredFieldGroups.filter(
    group => !group.some(field => settings.columnFields.includes(field)),
  );
}

export function createsAccounts(kind: ImportKind, settings: ImportSettings): boolean {
  return kind === 'accounts' || (kind === 'sales' && settings.createsMissingRecords);
}

export function createsProducts(kind: ImportKind, settings: ImportSettings): boolean {
  return kind === 'products' || (kind === 'sales' && settings.createsMissingRecords);
}

export function listMissingDefaults(
  kind: ImportKind,
  settings: ImportSettings,
): ('marketId' | 'distributorId')[] {
  const isRequired = { marketId: createsAccounts(kind, settings), distributorId: kind === 'sales' };
  return (['marketId', 'distributorId'] as const).filter(
    name => isRequired[name] && settings.defaults[name] === null,
  );
}

/** Returns the mapped columns whose values stand for the org's own and affect this import. */
export function listChoiceColumns(
  kind: ImportKind,
  settings: ImportSettings,
): { field: ChoiceField; columnIndex: number }[] {
  const matchesOnly = kind === 'sales' && !settings.createsMissingRecords;
  return CHOICE_FIELDS.filter(field => !matchesOnly || field === 'distributor')
    .map(field => ({ field, columnIndex: settings.columnFields.indexOf(field) }))
    .filter(({ columnIndex }) => columnIndex >= 0);
}

export function findValueMapping(
  settings: ImportSettings,
  field: ChoiceField,
  value: string,
): ValueMapping | undefined {
  return settings.valueMappings.find(mapping => mapping.field === field && mapping.value === value);
}

export function mapValue(settings: ImportSettings, mapping: ValueMapping): ImportSettings {
  const previous = findValueMapping(settings, mapping.field, mapping.value);
  const others = settings.valueMappings.filter(other => other !== previous);
  return { ...settings, valueMappings: [...others, mapping] };
}
