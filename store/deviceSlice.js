/** What the phone is doing. None of it is saved. */
import { createSlice } from '@reduxjs/toolkit'

import { launched } from './events'

const deviceSlice = createSlice({
	name: 'device',
	initialState: {
		launch: 'reading',
		// What the system last said. Until it says otherwise, the phone counts as connected.
		isConnected: true,
		// The system can be wrong, and a reply from Tally is proof.
		reachedTally: false,
		reconnections: 0,
		returns: 0,
	},
	reducers: {
		launchFailed(state) {
			state.launch = 'failed'
		},
		connectionChanged(state, { payload: isConnected }) {
			if (isConnected === state.isConnected) return
			state.isConnected = isConnected
			state.reachedTally = false
			if (isConnected) state.reconnections++
		},
		reachedTallyChanged(state, { payload: reachedTally }) {
			state.reachedTally = reachedTally
		},
		enteredForeground(state) {
			state.returns++
		},
	},
	extraReducers: (builder) =>
		builder.addCase(launched, (state) => {
			state.launch = 'ready'
		}),
})

export const { launchFailed, connectionChanged, reachedTallyChanged, enteredForeground } = deviceSlice.actions

/** "reading", "ready" or "failed". */
export const selectLaunch = (state) => state.device.launch

/** False only while the phone is known to be offline. */
export const selectIsOnline = ({ device }) => device.isConnected || device.reachedTally

/** A number that grows whenever the app has a reason to look for fresh data. */
export const selectWakeUps = ({ device }) => device.reconnections + device.returns

export default deviceSlice
