import { PALETTES } from './tokens'

const luminance = (hex) =>
	[0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
		const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255
		return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
	}, 0)

const contrast = (...pair) => {
	const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b)
	return (lighter + 0.05) / (darker + 0.05)
}

const PAIRS = [
	...['muted', 'primary', 'success', 'warning', 'danger'].flatMap((tone) =>
		['background', 'surface', `${tone}Tint`].map((ground) => [`${tone}Text`, ground]),
	),
	['text', 'background'],
	['text', 'surface'],
	['onPrimary', 'primary'],
	['onPrimary', 'danger'],
]

test.each(Object.keys(PALETTES))('all text has a contrast of 4.5 in %s', (scheme) => {
	const colors = PALETTES[scheme]
	expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([])
})
