/** Orders by code unit, with null first. This is chronological order for ISO dates. */
export const compareStrings = (first: string | null, second: string | null): number => {
	if (first === second) return 0
	return (first ?? '') < (second ?? '') ? -1 : 1
}
