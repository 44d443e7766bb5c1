export const player = {
	title: 'Now Playing',
	open: 'Open player',
	close: 'Close player',
	menu: 'Player menu',
	play: 'Play',
	pause: 'Pause',
	stop: 'Stop and put away',
	skipBack: 'Back 15 seconds',
	skipForward: 'Forward 30 seconds',
	position: 'Position',
	positionValue: '{{position}} of {{duration}}',
	jumpedFrom: 'Jumped from {{time}}.',
	speed: 'Speed',
	speedHint: 'For this episode',
	keepSpeed: 'Keep {{speed}} for this podcast',
	sleep: 'Sleep',
	sleepTimer: 'Sleep timer',
	endOfEpisode: 'End of episode',
	atEnd: 'At end',
	upNext: 'Up Next',
}

export const queue = {
	title: 'Queue',
	empty: 'Queue is empty.',
	emptyHint: 'Episodes you add play one after another.',
	play: 'Play queue',
	add: 'Add to queue',
	remove: 'Remove from queue',
	moveToEnd: 'Move to end of queue',
	playNext: 'Play next',
	addedNext: 'Plays next.',
	removed: 'Removed from the queue.',
	cleared: 'Queue cleared.',
	replaced: 'Queue replaced.',
}

export const chapters = {
	title: 'Chapters',
	hint: 'Unticked chapters are skipped',
	untitled: 'Chapter {{number}}',
	current: '{{number}} of {{totalCount}} · {{title}}',
	include: 'Include {{title}}',
	unavailable: "Couldn't load chapters",
}

export const transcript = {
	title: 'Transcript',
	search: 'Search transcript',
	follow: 'Follow the audio',
	unavailable: "Couldn't load the transcript.",
	tooLarge: 'This transcript is larger than the 5 MB limit.',
}

export const bookmarks = {
	title: 'Bookmarks',
	add: 'Add bookmark',
	added: 'Bookmarked at {{time}}.',
	addNote: 'Add note',
	at: 'Bookmark at {{time}}',
	edit: 'Edit bookmark at {{time}}',
	note: 'Note',
	removed: 'Bookmark deleted.',
	empty: 'No bookmarks',
	emptyHint: 'Tap the bookmark in the player to keep a moment.',
}

export const car = {
	listFailed: "This list isn't available right now.",
	playFailed: "This episode can't play right now. Your place is saved.",
}
