/** Gives every test worker the same time zone, whatever the machine's is. */
module.exports = () => {
	process.env.TZ = 'UTC'
}
