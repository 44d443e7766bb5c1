import './panel.css'
import { useState } from 'react'
import { createRoot } from 'react-dom/client'
import type { App } from '@/store'
import { CarSection } from './CarSection'
import { CloudSection } from './CloudSection'
import { DeviceSection } from './DeviceSection'

type DevPanelProps = { app: App }

const DevPanel = ({ app }: DevPanelProps) => {
	const [isOpen, setIsOpen] = useState(false)
	return (
		<>
			<button
				className="toggle"
				aria-label="Dev panel"
				aria-expanded={isOpen}
				onClick={() => setIsOpen(!isOpen)}
			>
				DEV
			</button>
			{isOpen && (
				<aside>
					<DeviceSection app={app} />
					<CloudSection />
					<CarSection />
				</aside>
			)}
		</>
	)
}

/** Mounts the panel in its own React root, outside the app's screens. */
export const mountDevPanel = (app: App): void => {
	const container = Object.assign(document.createElement('div'), { id: 'dev-panel' })
	createRoot(document.body.appendChild(container)).render(<DevPanel app={app} />)
}
