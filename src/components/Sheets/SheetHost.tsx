import { useMemo, useRef, useState, type ReactNode } from 'react'
import { Keyboard, View } from 'react-native'
import { IsSheetOpenContext, SheetContext, type SheetControls } from '@/hooks/useSheet'
import { layoutStyles } from '@/styles'
import { Overlay } from '../Shell/Overlay'
import { Sheet } from './Sheet'

type SheetHostProps = { overlay: ReactNode; children: ReactNode }

type SheetState = { id: number; title: string; content: ReactNode; isOpen: boolean }

/** Shows the app's one sheet above `children` and below `overlay`. */
export const SheetHost = ({ overlay, children }: SheetHostProps) => {
	const [sheet, setSheet] = useState<SheetState | null>(null)
	const nextId = useRef(0)
	const isOpen = sheet?.isOpen ?? false

	const controls = useMemo<SheetControls>(
		() => ({
			openSheet: (title, content) => {
				Keyboard.dismiss()
				setSheet({ id: nextId.current++, title, content, isOpen: true })
			},
			closeSheet: () => {
				Keyboard.dismiss()
				setSheet((current) => current && { ...current, isOpen: false })
			},
		}),
		[],
	)

	return (
		<SheetContext value={controls}>
			<IsSheetOpenContext value={isOpen}>
				<View aria-hidden={isOpen} collapsable={false} style={layoutStyles.fill}>
					{children}
				</View>
				{sheet && (
					<Overlay isModal={isOpen}>
						<Sheet
							key={sheet.id}
							title={sheet.title}
							isOpen={isOpen}
							onClosed={() => setSheet((current) => (current?.id === sheet.id ? null : current))}
						>
							{sheet.content}
						</Sheet>
					</Overlay>
				)}
				{overlay}
			</IsSheetOpenContext>
		</SheetContext>
	)
}
