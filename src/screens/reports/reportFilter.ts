import type { UnitChoice } from '../../components/UnitPicker';

export interface ReportFilter {
  month: string;
  /** Null for every unit that the user may see. */
  unit: UnitChoice | null;
}

export interface FilterSheetProps {
  filter: ReportFilter;
  onChange(changes: Partial<ReportFilter>): void;
  onClose(): void;
}
