import assert from 'node:assert/strict'
import path from 'node:path'
import { pick } from 'es-toolkit'
import config from '../../app.config'
import { checkPermissions } from './androidPermissions'
import { assertFileIncludes, readManifest, readXml } from './projectFiles'

const EXPECTED_ATTRIBUTES = {
	'android:allowBackup': 'true',
	'android:dataExtractionRules': '@xml/data_extraction_rules',
	'android:fullBackupContent': '@xml/backup_rules',
	'android:usesCleartextTraffic': 'true',
}

const checkBackupRules = (xmlDirectory: string) => {
	const rules = { include: { domain: 'file', path: 'backup' } }
	assert.deepEqual(readXml(path.join(xmlDirectory, 'backup_rules.xml')), {
		'full-backup-content': rules,
	})
	assert.deepEqual(readXml(path.join(xmlDirectory, 'data_extraction_rules.xml')), {
		'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules },
	})
}

export const checkAndroidProject = (projectDirectory: string): void => {
	const mainDirectory = path.join(projectDirectory, 'android/app/src/main')
	const manifestPath = path.join(mainDirectory, 'AndroidManifest.xml')
	checkPermissions(manifestPath)
	checkBackupRules(path.join(mainDirectory, 'res/xml'))

	const { application = {} } = readManifest(manifestPath)
	assert.deepEqual(pick(application, Object.keys(EXPECTED_ATTRIBUTES)), EXPECTED_ATTRIBUTES)
	const audioService = application.service?.find(
		(service) => service['android:name'] === 'expo.modules.audio.service.AudioControlsService',
	)
	assert.equal(audioService?.['android:foregroundServiceType'], 'mediaPlayback')

	const packageSegments = config.android?.package?.split('.') ?? []
	assertFileIncludes(path.join(mainDirectory, 'java', ...packageSegments, 'MainApplication.kt'), [
		'import com.facebook.react.modules.network.OkHttpClientProvider',
		'cookieJar(emptyCookieJar)',
	])
}
