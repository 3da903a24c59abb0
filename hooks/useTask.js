import { useEffect, useRef, useState } from 'react'

/**
 * Work that belongs to a screen. `run(task)` ignores a second call while the first is under way,
 * and gives the task a signal that aborts when the screen goes away.
 */
export const useTask = () => {
	const controller = useRef(null)
	const [isRunning, setRunning] = useState(false)

	useEffect(() => () => controller.current?.abort(), [])

	const run = async (task) => {
		if (controller.current) return
		controller.current = new AbortController()
		setRunning(true)
		try {
			await task(controller.current.signal)
		} finally {
			controller.current = null
			setRunning(false)
		}
	}

	return { isRunning, run }
}
