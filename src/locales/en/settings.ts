export const onboarding = {
	title: 'Welcome to Inglenook',
	message: 'A quiet place to listen. No account, no ads, no tracking.',
	sortQuestion: 'How should your podcasts be sorted?',
}

export const settings = {
	title: 'Settings',
	autoDelete: 'Delete played',
	autoDeleteTitle: 'Auto-delete played downloads',
	autoDeleteDays_one: 'After 1 day',
	autoDeleteDays_other: 'After {{count}} days',
	autoDeleteImmediately: 'As soon as it has been fully played',
	cellular: 'Download over cellular',
}

export const sync = {
	section: 'Sync',
	title: 'Cloud sync',
	off: 'Subscriptions and progress, through your iCloud',
	syncing: 'Syncing…',
	synced: 'Synced {{time}}',
	signedOut: 'Sign in to iCloud on this device to sync.',
	unsupported: 'Sync uses iCloud, which Android lacks. Use a backup file to move your library.',
	accountChanged: 'Switched off because the iCloud account changed.',
}

export const transfer = {
	subscriptions: 'Subscriptions',
	importOpml: 'Import OPML',
	exportOpml: 'Export OPML',
	opmlTitle: 'Inglenook subscriptions',
	importing: 'Importing {{doneCount}} of {{totalCount}}',
	importSummary: '{{addedCount}} added, {{skippedCount}} skipped, {{failedCount}} failed.',
	importCancelled: 'Cancelled with {{count}} left. Import the file again to add them.',
	backup: 'Backup',
	exportBackup: 'Export backup',
	restoreBackup: 'Restore backup',
	restoreHint: 'Merges with what is here',
	restored: 'Backup restored.',
	offerTitle: 'Welcome back',
	offerMessage_one: 'This device has a backup of your library with 1 podcast, saved {{time}}.',
	offerMessage_other:
		'This device has a backup of your library with {{count}} podcasts, saved {{time}}.',
	offerRestore: 'Restore my library',
	offerDecline: 'Start fresh',
	offerDeclineTitle: 'Start with an empty library?',
	offerDeclineMessage: 'The backup is replaced once you subscribe to a podcast.',
}

export const about = {
	title: 'About',
	noAnalytics: 'No analytics',
	version: 'Version {{version}}',
	summary:
		'No account, no ads, no analytics and no crash reports. We run no server and receive nothing from this app.',
	privacyTitle: 'Who sees what',
	parties: {
		directory: {
			title: "Apple's podcast directory",
			text: 'Sees your searches and your IP address, only when you search or paste an Apple Podcasts link.',
		},
		publishers: {
			title: 'Publishers and their hosts',
			text: 'See your IP address and which feeds, artwork and episodes are fetched. They get no cookie and no identifier, and known measuring redirects are skipped.',
		},
		cloud: {
			title: 'Your iCloud',
			text: 'Holds feed addresses and progress, only if you switch sync on.',
		},
		device: {
			title: 'This device',
			text: 'Keeps everything else. Passwords stay in its keychain, and its own backup includes one copy of your library.',
		},
	},
}

export const whatsNew = {
	title: "What's new",
	items: {
		travel: {
			title: 'Pack for a trip',
			text: 'Choose the hours, and Travel downloads enough to fill them.',
		},
		listening: {
			title: 'Chapters, transcripts and bookmarks',
			text: 'They appear in the player when an episode has them, and work offline.',
		},
		car: {
			title: 'In the car',
			text: 'Your queue, Library and Travel in CarPlay and Android Auto.',
		},
		sync: {
			title: 'Sync and backup',
			text: 'Carry on from iPhone to iPad through iCloud, or keep everything in one file.',
		},
		search: {
			title: 'Find it again',
			text: 'Search your library, continue what you started, or look through your history.',
		},
	},
}
