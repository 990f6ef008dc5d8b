import type { ProcedureErrors, ProcedureForm } from '@/lib/domain/procedure-form';

export interface FieldGroupProps {
  form: ProcedureForm;
  errors: ProcedureErrors;
  onChange: (changes: Partial<ProcedureForm>) => void;
}
