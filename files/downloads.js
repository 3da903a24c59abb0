/** Uploaded files on the phone: a cache folder for each account, and the system's viewer. */
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'

import { TIMEOUT_MS } from '../config'
import { uuid } from '../helpers/uuid'
import { safeFileName } from './fileName'

/** How an attempt to show a file can end. */
export const Outcome = {
	SHOWN: 'shown',
	CANCELLED: 'cancelled',
	REDIRECTED: 'redirected',
	OFFLINE: 'offline',
	STALLED: 'stalled',
	REFUSED: 'refused',
	NO_VIEWER: 'no-viewer',
}

const root = () => `${BlobUtil.fs.dirs.CacheDir}/downloads`

// Android fails to delete what does not exist.
const deleteIfThere = async (path) => {
	if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path)
}

// Resolves to the outcome that stopped it, or to null once the whole file is at `path`.
const download = async (url, path, signal) => {
	// The address carries its own access token. A redirect could lead away from Tally, so none is followed.
	const task = BlobUtil.config({ path, followRedirect: false }).fetch('GET', url, {
		'Cache-Control': 'no-store',
	})

	let stoppedAs = null
	const stop = (outcome) => {
		stoppedAs = outcome
		task.cancel()
	}
	const cancel = () => stop(Outcome.CANCELLED)
	signal.addEventListener('abort', cancel)

	// Android sets no read time-out on a download.
	let stallTimer
	const watchForStall = () => {
		clearTimeout(stallTimer)
		stallTimer = setTimeout(() => stop(Outcome.STALLED), TIMEOUT_MS)
	}
	watchForStall()
	task.progress(watchForStall)

	try {
		// An error page is saved like any other file, so only the status tells them apart.
		const { status } = (await task).info()
		if (status === 200) return null
		return status >= 300 && status < 400 ? Outcome.REDIRECTED : Outcome.REFUSED
	} catch {
		return stoppedAs ?? Outcome.OFFLINE
	} finally {
		clearTimeout(stallTimer)
		signal.removeEventListener('abort', cancel)
	}
}

const view = (path, mimeType) =>
	(Platform.OS === 'android'
		? BlobUtil.android.actionViewIntent(path, mimeType ?? '*/*')
		: BlobUtil.ios.presentPreview(path)
	).then(
		() => Outcome.SHOWN,
		() => Outcome.NO_VIEWER,
	)

/**
 * Downloads a file to the account's folder and hands it to the system's viewer. Resolves to an
 * `Outcome`, and leaves nothing behind unless that is `SHOWN`.
 */
export const downloadAndView = async ({ name, url, mimeType }, accountId, signal) => {
	// A folder of its own keeps apart files that have the same name.
	const folder = `${root()}/${accountId}/${uuid()}`
	const path = `${folder}/${safeFileName(name)}`
	const outcome = (await download(url, path, signal)) ?? (await view(path, mimeType))
	if (outcome !== Outcome.SHOWN) await deleteIfThere(folder).catch(() => {})
	return outcome
}

/** Deletes every file that was downloaded for an account. */
export const deleteDownloads = (accountId) => deleteIfThere(`${root()}/${accountId}`)

/** The ids of the accounts that have downloads. */
export const listDownloadFolders = async () =>
	(await BlobUtil.fs.exists(root())) ? BlobUtil.fs.ls(root()) : []
