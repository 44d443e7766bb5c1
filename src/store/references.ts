import type { EpisodeKey } from '@/types/episode'

export type KeyChanges = ReadonlyMap<EpisodeKey, EpisodeKey>

/** A store that holds episode keys: the queue, Travel, downloads, bookmarks or the player. */
type ReferenceHolder = {
	listKeys: () => EpisodeKey[]
	replaceKeys: (keyChanges: KeyChanges) => void
}

/** Lets the library keep referenced episodes, and rename keys, without importing the holders. */
export const createReferences = () => {
	const holders: ReferenceHolder[] = []
	return {
		addHolder: (holder: ReferenceHolder): void => void holders.push(holder),
		listKeys: (): Set<EpisodeKey> => new Set(holders.flatMap((holder) => holder.listKeys())),
		replaceKeys: (keyChanges: KeyChanges): void => {
			for (const holder of holders) {
				if (holder.listKeys().some((key) => keyChanges.has(key))) holder.replaceKeys(keyChanges)
			}
		},
	}
}
