type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void }

export const Checkbox = ({ label, isChecked, onChange }: CheckboxProps) => (
	<label>
		<input
			type="checkbox"
			checked={isChecked}
			onChange={({ target }) => onChange(target.checked)}
		/>
		{label}
	</label>
)
