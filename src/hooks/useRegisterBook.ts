import type { Schema } from '../types/api';
import { useApiQuery } from './useApi';
import type { FileExport } from './useFiles';
import { useMembership } from './useMembership';

export interface RegisterBookFilters {
  direction: Schema<'Direction'>;
  startDate: string;
  endDate: string;
}

/** Returns the query for the book's entry count, and the file to hand to `ExportButtons`. */
export function useRegisterBook(filters: RegisterBookFilters) {
  const { orgId } = useMembership();
  const { direction, startDate, endDate } = filters;
  const query = useApiQuery(
    [orgId, 'documents', 'registerBook', filters],
    api =>
      api.GET('/orgs/{orgId}/register-book/count', { params: { path: { orgId }, query: filters } }),
    { isTransient: true, enabled: startDate <= endDate },
  );
  const file: FileExport['file'] = {
    fileUrl: `/orgs/${orgId}/register-book?direction=${direction}&startDate=${startDate}&endDate=${endDate}`,
    name: `register-${direction}-${startDate}-${endDate}.xlsx`,
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  };
  return { query, file };
}
