import Badge from '../../ui/elements/Badge'

/** Whether a response is complete or partial. */
const ResponseBadge = ({ response }) =>
	response.isCompleted ? <Badge label="Complete" tone="success" /> : <Badge label="Partial" tone="warning" />

export default ResponseBadge
