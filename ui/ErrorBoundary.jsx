import { Component } from 'react'

import FailureScreen from './FailureScreen'

/** Catches a screen that fails to draw, and offers to start it again. The error is sent nowhere. */
class ErrorBoundary extends Component {
	state = { hasFailed: false }

	static getDerivedStateFromError() {
		return { hasFailed: true }
	}

	render() {
		if (!this.state.hasFailed) return this.props.children
		return (
			<FailureScreen
				text="Something went wrong. Your accounts are safe."
				onRetry={() => this.setState({ hasFailed: false })}
			/>
		)
	}
}

export default ErrorBoundary
