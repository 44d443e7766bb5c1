export type SampleShow = {
	slug: string
	title: string
	author: string
	description: string
	/** Background and foreground. A show without colors has no artwork. */
	colors?: [string, string]
	/** Newest first. */
	episodeTitles: string[]
	durationSec: number
	chapters?: 'podlove' | 'json' | 'id3'
	transcript?: 'vtt' | 'srt' | 'json'
	isPrivate?: boolean
}

export const SAMPLE_SHOWS: SampleShow[] = [
	{
		slug: 'low-tide',
		title: 'Low Tide',
		author: 'Saltmarsh Radio',
		description:
			'Twice a day the sea steps back and leaves something behind. We walk out with the people who know where to look, and hurry home before it returns.',
		colors: ['#1D3557', '#F4C453'],
		episodeTitles: [
			'The causeway',
			'Cockles, and the last family that still rakes them by hand',
			'A forest under the sand',
			'Reading a tide table',
			'The wreck at the point',
			'Mud horses',
		],
		durationSec: 2500,
		chapters: 'podlove',
		transcript: 'vtt',
	},
	{
		slug: 'allotment',
		title: 'Allotment',
		author: 'Plot Fourteen',
		description: 'A year on ten rods of clay, one small job at a time.',
		colors: ['#2A6F55', '#D3E6C6'],
		episodeTitles: [
			'Garlic in the frost',
			'What the slugs prefer',
			'A shed with a past',
			'Saving seed',
			'The waiting list',
		],
		durationSec: 1560,
		chapters: 'json',
		transcript: 'srt',
	},
	{
		slug: 'dark-skies',
		title: 'Dark Skies',
		author: 'Hilltop Observatory',
		description: 'What is overhead this week, for anyone with a coat and ten spare minutes.',
		colors: ['#553A84', '#FFB8A1'],
		episodeTitles: [
			'Orion before breakfast',
			'Why the Moon wobbles',
			'Counting meteors',
			'A borrowed telescope',
		],
		durationSec: 1140,
		chapters: 'id3',
		transcript: 'json',
	},
	{
		slug: 'second-helpings',
		title: 'Second Helpings',
		author: 'Ada Marlowe and Tom Okafor',
		description: 'Two friends cook one dish from a guest’s childhood & argue about it.',
		colors: ['#BC4830', '#FDEFD3'],
		episodeTitles: [
			'Dumplings for forty',
			'The burnt bit',
			'Soup from a postcard',
			'Plums, three ways',
		],
		durationSec: 3100,
	},
	{
		slug: 'mended',
		title: 'Mended',
		author: 'The Bench Collective',
		description: 'One broken thing comes in. We stay until it works.',
		colors: ['#0D6378', '#BDE0FE'],
		episodeTitles: ['A clock that ran backwards', 'The accordion', 'Grandfather’s radio'],
		durationSec: 2040,
	},
	{
		slug: 'footnotes',
		title: 'Footnotes',
		author: 'Ines Varga',
		description: 'The stories that historians leave at the bottom of the page.',
		colors: ['#E9D8A6', '#3B2B1D'],
		episodeTitles: ['The year without a calendar', 'A very small war', 'The lighthouse accounts'],
		durationSec: 4 * 3600,
		transcript: 'vtt',
	},
	{
		slug: 'one-minute-birds',
		title: 'One Minute Birds',
		author: 'Hedgerow Sound',
		description: 'One bird, one song, about one minute.',
		colors: ['#D8E2DC', '#264653'],
		episodeTitles: ['Wren', 'Curlew', 'Nightjar', 'Blackcap', 'Bittern', 'Swift'],
		durationSec: 60,
	},
	{
		slug: 'last-bus',
		title: 'Last Bus',
		author: 'Terminus',
		description: 'We ride a route to its end and ask who lives there.',
		colors: ['#22223B', '#D5B9B2'],
		episodeTitles: ['The 47 to the quarry', 'Request stop', 'Sunday service'],
		durationSec: 1800,
	},
	{
		slug: 'evening-tales',
		title: 'حكايات المساء',
		author: 'إذاعة السطح',
		description: 'حكاية قصيرة كل مساء، نرويها على مهل قبل النوم.',
		colors: ['#457B9D', '#F1FAEE'],
		episodeTitles: ['بائع الساعات', 'الباب الأزرق', 'رسالة من الميناء'],
		durationSec: 960,
	},
	{
		slug: 'proceedings',
		title: 'Proceedings of the Society for the Unhurried Discussion of Practically Everything',
		author: 'The Honorary Secretary, on behalf of the Standing Committee and Its Guests',
		description: 'The minutes of the last meeting are read, and then disputed.',
		colors: ['#5F6C37', '#FEFAE0'],
		episodeTitles: [
			'In which a motion concerning the correct temperature of the meeting room is proposed, amended twice, withdrawn and proposed again',
			'Any other business',
		],
		durationSec: 4500,
	},
	{
		slug: 'parish-notices',
		title: 'Parish Notices',
		author: 'The village hall',
		description: 'Lost cats, found gloves and the date of the next jumble sale.',
		episodeTitles: ['The boiler fund', 'A gate was left open'],
		durationSec: 420,
	},
	{
		slug: 'low-tide-members',
		title: 'Low Tide Members',
		author: 'Saltmarsh Radio',
		description: 'Longer walks, for the people who keep us in boots.',
		colors: ['#333533', '#F5CB5C'],
		episodeTitles: ['The causeway, uncut', 'Your questions'],
		durationSec: 1320,
		isPrivate: true,
	},
]

const CHAPTER_TITLES = [
	'Welcome',
	'Setting out',
	'The long way round',
	'What we found',
	'Until next time',
]

/** Episodes are numbered from 1, oldest first. Each is a little shorter or longer than the others. */
export const getEpisodeDurationSec = (show: SampleShow, episodeNumber: number): number =>
	Math.round(show.durationSec * (1 - (episodeNumber % 3) / 10))

export const listChapters = (durationSec: number) =>
	CHAPTER_TITLES.map((title, index) => ({
		title,
		startSec: Math.floor((durationSec * index) / CHAPTER_TITLES.length),
	}))
