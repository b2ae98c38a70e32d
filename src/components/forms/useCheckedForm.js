import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form whose rules are a zod schema. `handleSubmit` passes on the schema's output. */
export const useCheckedForm = (schema, defaultValues, options) =>
  useForm({ resolver: zodResolver(schema), defaultValues, ...options });
