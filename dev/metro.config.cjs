module.exports = require('@pleat/app/metro.shared.cjs')(__dirname)
