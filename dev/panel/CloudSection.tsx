import { useStore } from 'zustand'
import type { CloudConditions } from '../memoryCloud'
import { callCloud, cloudConditions } from '../standIns/cloud'
import { Checkbox } from './Checkbox'

const setConditions = (changes: Partial<CloudConditions>) => {
	cloudConditions.setState(changes)
	void callCloud('setConditions', changes)
}

export const CloudSection = () => {
	const { isSignedIn, isReachable, isFull } = useStore(cloudConditions)
	return (
		<fieldset>
			<legend>iCloud</legend>
			<Checkbox
				label="Signed out"
				isChecked={!isSignedIn}
				onChange={(value) => setConditions({ isSignedIn: !value })}
			/>
			<Checkbox
				label="Unreachable"
				isChecked={!isReachable}
				onChange={(value) => setConditions({ isReachable: !value })}
			/>
			<Checkbox
				label="Cloud full"
				isChecked={isFull}
				onChange={(value) => setConditions({ isFull: value })}
			/>
			<button onClick={() => callCloud('changeAccount')}>Change account</button>
			<button
				onClick={() => window.open('/?device=ipad', '_blank', 'noopener,width=1194,height=834')}
			>
				Open a second device
			</button>
		</fieldset>
	)
}
