import { getId, getKey } from './testDevice'

/** Puts one of everything into `app`. The files in test/fixtures hold the result. */
export const fillLibrary = async (app) => {
	app.prompts.finishOnboarding()
	for (const name of ['a', 'b', 'dropped']) await app.subscribeToFeed(name)
	await app.library.unsubscribeFromPodcast(getId('dropped'))
	app.settings.updateSettings({ sortMode: 'alpha', autoDeleteDays: 7 })
	app.preferences.updatePrefs(getId('a'), { speed: 1.5 })
	app.queue.setKeys([getKey('b', 2), getKey('a', 3)])
	app.bookmarks.setNote(app.bookmarks.addBookmark(getKey('a', 2), 90).id, 'A note')
	await app.travel.addEpisodes([getKey('b', 1)])
	await app.playedMarks.markEpisode(getKey('a', 1), true)
	await app.playUntil(getKey('a', 2), 750)
	app.player.pausePlayback()
	await app.completeDownloads()
}

export const expectSubscriptionsAndProgress = async (app) => {
	expect(
		app.podcasts
			.listSubscribed()
			.map(({ id }) => id)
			.sort(),
	).toEqual([getId('a'), getId('b')].sort())
	expect(app.podcasts.getPodcast(getId('dropped')).isSubscribed).toBe(false)
	expect((await app.loadProgress(getKey('a', 1))).played).toBe(true)
	expect((await app.loadProgress(getKey('a', 2))).positionSec).toBe(750)
}

export const expectWholeLibrary = async (app) => {
	await expectSubscriptionsAndProgress(app)
	expect(app.settings.getSettings()).toMatchObject({ sortMode: 'alpha', autoDeleteDays: 7 })
	expect(app.preferences.getPrefs(getId('a')).speed).toBe(1.5)
	expect(await app.episodes.loadEpisodes(app.queue.listKeys())).toMatchObject([
		{ title: 'b 2' },
		{ title: 'a 3' },
	])
	expect(await app.episodes.loadEpisodes(app.travel.listKeys())).toMatchObject([{ title: 'b 1' }])
	expect(app.bookmarks.listBookmarks()).toMatchObject([
		{ episodeKey: getKey('a', 2), positionSec: 90, note: 'A note' },
	])
}
