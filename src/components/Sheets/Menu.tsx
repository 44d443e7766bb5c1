import { compact } from 'es-toolkit'
import { useSheet } from '@/hooks/useSheet'
import { Card } from '../Controls/Card'
import type { IconName } from '../Controls/Icon'
import { Row } from '../Controls/Row'

export type MenuItem = { icon: IconName; label: string; onSelect: () => void }

type MenuProps = { items: (MenuItem | false)[] }

export const Menu = ({ items }: MenuProps) => {
	const { closeSheet } = useSheet()
	return (
		<Card>
			{compact(items).map(({ icon, label, onSelect }) => (
				<Row
					key={label}
					icon={icon}
					label={label}
					onPress={() => {
						closeSheet()
						onSelect()
					}}
				/>
			))}
		</Card>
	)
}
