import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A react-hook-form validated by a Zod schema. Pass it to EditorSheet and FormField. */
export function useSchemaForm(schema, defaultValues) {
	return useForm({ resolver: zodResolver(schema), defaultValues });
}
