type PickedDocument = { size: number; readBytes: () => Promise<Uint8Array> }

type SharedDocument = { name: string; mimeType: string; text: string }

export type Documents = {
	/** Resolves with null if the user cancels. */
	pickDocument: () => Promise<PickedDocument | null>
	shareDocument: (document: SharedDocument) => Promise<void>
	/** Reads the one file that the device's own backup includes. */
	readBackupCopy: () => Promise<string | null>
	/** An interrupted write leaves a complete copy readable. */
	writeBackupCopy: (text: string) => Promise<void>
}
