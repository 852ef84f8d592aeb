import { useController } from 'react-hook-form';

/** Binds the field `name` of `form` to a component that takes `value`, `onChange` and `errorMessage`. */
export function FormField({ as: Input, form, name, ...props }) {
	const {
		field: { value, onChange, ref },
		fieldState,
	} = useController({ control: form.control, name });
	return (
		<Input
			ref={ref}
			value={value}
			onChange={onChange}
			errorMessage={fieldState.error?.message}
			{...props}
		/>
	);
}
