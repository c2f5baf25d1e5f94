import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { ZodType, ZodTypeDef } from 'zod';

export interface LiveForm<Input, Output> {
  values: Input;
  /** Null while any field is invalid. */
  output: Output | null;
  /** The first message for each issue path. */
  errors: Partial<Record<string, string>>;
  isDirty: boolean;
  /** Returns the output that results from the change. */
  setField: <Name extends Path<Input>>(name: Name, value: PathValue<Input, Name>) => Output | null;
  reset: (values: Input) => void;
}

/**
 * Parses the whole form on each render. A resolver would report errors a render later and only
 * for the changed field, while the previews and the rules here depend on several fields.
 */
export function useLiveForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, ZodTypeDef, Input>,
  initialValues: Input,
): LiveForm<Input, Output> {
  const form = useForm<Input>({ defaultValues: initialValues as DefaultValues<Input> });
  const values = form.watch();
  const result = schema.safeParse(values);

  const errors: Partial<Record<string, string>> = {};
  for (const issue of result.error?.issues ?? []) {
    errors[issue.path.join('.')] ??= issue.message;
  }

  return {
    values,
    output: result.data ?? null,
    errors,
    isDirty: form.formState.isDirty,
    setField(name, value) {
      form.setValue(name, value, {
        shouldDirty: true,
      });
      return schema.safeParse(form.getValues()).data ?? null;
    },
    reset: form.reset,
  };
}
