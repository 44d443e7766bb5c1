import { useStore } from 'zustand'
import { formatClockTime } from '@/helpers/format'
import type { CarCommand, CarList, CarNowPlaying } from '@/types/car'
import { NOW_PLAYING } from '../carSimulator'
import { carSimulator } from '../standIns/car'
import { Checkbox } from './Checkbox'

const { store, display, sendEvent, selectRow, openList, setConnected } = carSimulator

const sendCommand = (command: CarCommand) => sendEvent({ type: 'command', command })

const ListTemplate = ({ title, rows, emptyText }: CarList) => (
	<>
		<h3>{title}</h3>
		{rows.length === 0 && <p>{emptyText}</p>}
		<ul>
			{rows.map((row) => (
				<li key={row.id}>
					<button aria-current={row.isPlaying} onClick={() => selectRow(row)}>
						{row.artworkUri && <img alt="" src={row.artworkUri} />}
						<span>
							<b>{row.title}</b>
							<small>{row.subtitle}</small>
						</span>
						{row.progress !== null && <progress value={row.progress} />}
						{row.isBrowsable && '›'}
					</button>
				</li>
			))}
		</ul>
	</>
)

const NowPlayingTemplate = ({
	title,
	subtitle,
	artworkUri,
	isPlaying,
	positionSec,
	labels,
}: CarNowPlaying) => (
	<>
		{artworkUri && <img alt="" src={artworkUri} />}
		<h3>{title}</h3>
		<p>
			{subtitle} · from {formatClockTime(positionSec)}
		</p>
		<nav>
			<button onClick={() => sendCommand('skipBack')}>{labels.skipBack}</button>
			<button onClick={() => sendCommand(isPlaying ? 'pause' : 'play')}>
				{isPlaying ? 'Pause' : 'Play'}
			</button>
			<button onClick={() => sendCommand('skipForward')}>{labels.skipForward}</button>
			<button onClick={() => sendCommand('cycleSpeed')}>{labels.speed}</button>
			<button onClick={() => openList('queue')}>{labels.upNext}</button>
		</nav>
	</>
)

const Dashboard = () => {
	const { tabs, lists, stack, nowPlaying, message } = useStore(store)
	const screenId = stack.at(-1) ?? ''
	const list = lists[screenId]
	return (
		<section className="dashboard" aria-label="Car dashboard">
			<nav>
				{stack.length > 1 && (
					<button onClick={() => store.setState({ stack: stack.slice(0, -1) })}>‹ Back</button>
				)}
				{tabs.map(({ id, title }) => (
					<button
						key={id}
						aria-pressed={stack[0] === id}
						onClick={() => store.setState({ stack: [id] })}
					>
						{title}
					</button>
				))}
				{nowPlaying && <button onClick={display.showNowPlaying}>Now Playing</button>}
			</nav>
			{message && (
				<p role="alert">
					{message.text}{' '}
					<button onClick={() => store.setState({ message: null })}>{message.dismissLabel}</button>
				</p>
			)}
			{list && <ListTemplate {...list} />}
			{screenId === NOW_PLAYING && nowPlaying && <NowPlayingTemplate {...nowPlaying} />}
		</section>
	)
}

export const CarSection = () => {
	const isConnected = useStore(store, (state) => state.isConnected)
	return (
		<fieldset>
			<legend>Car</legend>
			<Checkbox label="Car connected" isChecked={isConnected} onChange={setConnected} />
			{isConnected && <Dashboard />}
		</fieldset>
	)
}
