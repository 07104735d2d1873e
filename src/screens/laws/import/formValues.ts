import type { FormFile } from '../../../components/files/UploadRow';
import type { Schema } from '../../../types/api';

export interface LawFormValues {
  file: FormFile | null;
  lawTitle: string;
  lawNo: string;
  effectiveDate: string;
  replacedLaw: Schema<'Law'> | null;
}

export const blankValues: LawFormValues = {
  file: null,
  lawTitle: '',
  lawNo: '',
  effectiveDate: '',
  replacedLaw: null,
};
