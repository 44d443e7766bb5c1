import { router, type Href } from 'expo-router'

/** Opens `href` directly above the Library, replacing whatever the detail pane shows. */
export const openFromLibrary = (href: Href): void => {
	if (router.canDismiss()) router.dismissAll()
	router.push(href)
}
