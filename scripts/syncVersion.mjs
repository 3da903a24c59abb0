/** Copies the version from `app.json` to the places that cannot read it. Gradle reads it directly. */
import { execFileSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'

const XCODE_PROJECT = 'ios/OnlineFormManager.xcodeproj/project.pbxproj'

const { version, versionCode } = JSON.parse(readFileSync('app.json', 'utf8'))
const settings = { MARKETING_VERSION: version, CURRENT_PROJECT_VERSION: versionCode }

writeFileSync(
	XCODE_PROJECT,
	readFileSync(XCODE_PROJECT, 'utf8').replace(/\b([A-Z_]+_VERSION) = [^;]+;/g, (line, name) =>
		name in settings ? `${name} = ${settings[name]};` : line,
	),
)
execFileSync('npm', ['version', version, '--no-git-tag-version', '--allow-same-version'], {
	stdio: 'inherit',
})
