import { getFSInfo } from '@dr.pogodin/react-native-fs'

/** ENOSPC and NSFileWriteOutOfSpaceError. Android names ENOSPC in the message instead. */
const IOS_DISK_FULL_CODES = ['NSPOSIXErrorDomain:28', 'NSCocoaErrorDomain:640']
const MIN_FREE_BYTES = 1024 * 1024

export const getFreeBytes = async (): Promise<number> => (await getFSInfo()).freeSpace

/** Also measures the disk, because both platforms report some failed writes without a reason. */
export const isDiskFullError = async (error: unknown): Promise<boolean> => {
	if (String(error).includes('ENOSPC')) return true
	const code = error instanceof Error && 'code' in error ? String(error.code) : ''
	if (IOS_DISK_FULL_CODES.includes(code)) return true
	return (await getFreeBytes().catch(() => Infinity)) < MIN_FREE_BYTES
}
