/** Draws every app icon from `assets/mark.svg`. */
import { readFileSync, writeFileSync } from 'node:fs'

import { launchChromium } from '../e2e/browser.mjs'

const FILL = '#6759EF'
const ANDROID = 'android/app/src/main/res'
const DENSITIES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }

const ICONS = [
	{ path: 'assets/mark.png', size: 216, radius: '28%' },
	// iOS rounds the corners itself, and the App Store refuses transparency.
	{ path: 'ios/OnlineFormManager/Images.xcassets/AppIcon.appiconset/icon.png', size: 1024 },
	...Object.entries(DENSITIES).flatMap(([density, size]) => [
		{ path: `${ANDROID}/mipmap-${density}/ic_launcher.png`, size, radius: '22%' },
		{ path: `${ANDROID}/mipmap-${density}/ic_launcher_round.png`, size, radius: '50%' },
	]),
]

const svg = readFileSync('assets/mark.svg', 'utf8')
const attribute = (name) => new RegExp(` ${name}="([^"]+)"`).exec(svg)[1]

// Android's adaptive icon and launch screen take the mark as a vector, with its safe margin.
writeFileSync(
	`${ANDROID}/drawable/ic_mark.xml`,
	`<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="${attribute('d')}"
        android:strokeColor="${attribute('stroke')}"
        android:strokeWidth="${attribute('stroke-width')}"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
`,
)

const browser = await launchChromium()
const page = await browser.newPage()
for (const { path, size, radius } of ICONS) {
	await page.setViewportSize({ width: size, height: size })
	await page.setContent(
		`<body style="margin: 0"><div style="height: 100vh; background: ${FILL}; border-radius: ${radius ?? 0}">
		${svg.replace('0 0 108 108', '16 16 76 76')}</div></body><style>svg { display: block }</style>`,
	)
	await page.screenshot({ path, omitBackground: Boolean(radius) })
}
await browser.close()
