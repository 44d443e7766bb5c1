import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
	type ConfigPlugin,
} from 'expo/config-plugins'

/** One include rule excludes everything else. src/service/documents/backupCopy.ts writes here. */
const INCLUDE_RULE = '<include domain="file" path="backup" />'

const RULE_FILES = {
	// Android 11 and earlier.
	'backup_rules.xml': `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
	'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULE}</cloud-backup>
  <device-transfer>${INCLUDE_RULE}</device-transfer>
</data-extraction-rules>`,
}

const withRuleFiles: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		'android',
		async (mod) => {
			const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
			await mkdir(directory, { recursive: true })
			for (const [name, xml] of Object.entries(RULE_FILES)) {
				await writeFile(path.join(directory, name), `${xml}\n`)
			}
			return mod
		},
	])

/** Limits Android's backup to the backup copy: above 25 MB, Android backs up nothing at all. */
const withBackupRules: ConfigPlugin = (config) =>
	withAndroidManifest(withRuleFiles(config), (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
		application.$['android:fullBackupContent'] = '@xml/backup_rules'
		application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
		return mod
	})

export default withBackupRules
