module.exports = require('./scripts/lib/metroConfig.cjs')(__dirname);
