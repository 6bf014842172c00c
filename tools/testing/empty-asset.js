module.exports = 'Asset'
