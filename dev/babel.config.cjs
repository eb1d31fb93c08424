module.exports = require('@pleat/app/babel.config.cjs')
