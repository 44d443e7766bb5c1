import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { common, units } from './en/common'
import { errors } from './en/errors'
import { episode, library, login, podcast, preferences, search } from './en/library'
import { downloads, travel } from './en/offline'
import { bookmarks, car, chapters, player, queue, transcript } from './en/playback'
import { about, onboarding, settings, sync, transfer, whatsNew } from './en/settings'

const translation = {
	...{ common, units, errors },
	...{ library, search, podcast, preferences, episode, login },
	...{ player, queue, chapters, transcript, bookmarks, car },
	...{ downloads, travel },
	...{ onboarding, settings, sync, transfer, about, whatsNew },
}

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof translation }
	}
}

export const i18n = createInstance()

void i18n.init({
	lng: 'en',
	resources: { en: { translation } },
	initAsync: false,
	// React Native renders strings as text, so HTML escaping would show entities.
	interpolation: { escapeValue: false },
})

export const t = i18n.getFixedT(null, 'translation')
